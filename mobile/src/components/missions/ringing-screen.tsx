import type { LucideIcon } from 'lucide-react-native';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlarm } from '../../lib/alerts/use-alarm';
import { size, useTheme, type Tone } from '../../theme';
import { Takeover } from '../alerts/takeover';
import { Column, IconButton, Inline, Text } from '../ui';

type Props = {
  icon: LucideIcon;
  tone: Tone;
  headline: string;
  text: string | undefined;
  details: string;
  onClose(): void;
  children: ReactNode;
};

export function RingingScreen({ icon: Icon, tone, headline, text, details, onClose, children }: Props) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const [silenced, setSilenced] = useState(false);
  useAlarm(!silenced);
  return (
    <Takeover label={headline} tone={tone} onClose={onClose}>
      <Inline justify="space-between">
        <Icon size={size.touch} color={color[tone]} />
        <IconButton
          icon={silenced ? VolumeOff : Volume2}
          label={t('alerts.silence')}
          onPress={() => setSilenced(true)}
        />
      </Inline>
      <Column gap="md">
        <Text variant="display" role="heading" aria-level={2}>
          {headline}
        </Text>
        {!!text && <Text variant="heading">{text}</Text>}
        <Text variant="compact" tone="muted">
          {details}
        </Text>
      </Column>
      <Column gap="md">{children}</Column>
    </Takeover>
  );
}
