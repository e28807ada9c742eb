import Megaphone from 'lucide-react-native/icons/megaphone';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlarm } from '../../lib/alerts/use-alarm';
import { useLocalQuery } from '../../lib/db/hooks';
import { joinParts } from '../../lib/format';
import { markUnderstood, ORDERS, unreadOrder, type Order } from '../../lib/missions/orders';
import { useSession } from '../../lib/session/hooks';
import { useNameOf } from '../../lib/team/use-people';
import { useFormat } from '../../lib/use-format';
import { size, useTheme } from '../../theme';
import { Takeover } from '../alerts/takeover';
import { Button, Column, IconButton, Inline, Text } from '../ui';

/** A recall or closing covers whatever screen is open, until it is understood. */
export function MissionOverlay() {
  const order = useLocalQuery({ topics: [ORDERS], key: [], read: unreadOrder }).data;
  return order && <OrderScreen key={order.missionId + order.t} order={order} />;
}

function OrderScreen({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const format = useFormat();
  const nameOf = useNameOf();
  const { store } = useSession();
  const [silenced, setSilenced] = useState(false);
  useAlarm(!silenced);
  const headline = t(`missionOrders.${order.reason}.title`);
  const tone = order.reason === 'personFound' ? 'good' : 'signal';
  const understand = () => markUnderstood(store, order);

  return (
    <Takeover label={headline} tone={tone} onClose={understand}>
      <Inline justify="space-between">
        <Megaphone size={size.touch} color={color[tone]} />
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
        <Text variant="heading">{t(`missionOrders.${order.reason}.text`)}</Text>
        <Text variant="compact" tone="muted">
          {joinParts(order.title, format.time(order.t), order.authorId && nameOf(order.authorId))}
        </Text>
      </Column>
      <Button large label={t('missionOrders.understood')} onPress={understand} />
    </Takeover>
  );
}
