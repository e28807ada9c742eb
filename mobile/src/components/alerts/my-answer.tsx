import { takesAnswer, type Alert } from '@bringsel/core';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeComing } from '../../lib/alerts/describe-alert';
import { useMyResponse } from '../../lib/alerts/hooks';
import { wasRefused } from '../../lib/alerts/news';
import { useSession } from '../../lib/session/hooks';
import { useFormat } from '../../lib/use-format';
import { Notice, Section, Text } from '../ui';
import { AnswerButtons } from './answer-buttons';

type Props = { alert: Alert; missionIsOver: boolean; onAccepted(): void };

export function MyAnswer({ alert, missionIsOver, onAccepted }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { userId } = useSession();
  const { data: given } = useMyResponse(alert.id);
  const [changing, setChanging] = useState(false);

  if (alert.stoodDownAt !== null) {
    return (
      <Notice
        icon={Undo2}
        title={t('alerts.stoodDownAt', { when: format.dayAndTime(alert.stoodDownAt) })}
        text={t('alerts.nobodyNeeded')}
      />
    );
  }
  if (given === undefined || missionIsOver || (!given && alert.raisedById === userId)) return null;

  const response = given && wasRefused(given) ? null : given;
  if (!takesAnswer(alert, response)) return <Notice tone="muted" text={t('alerts.closedHint')} />;
  if (!response || changing) {
    return (
      <Section
        title={t('alerts.canYouCome')}
        action={changing && { label: t('common.cancel'), onPress: () => setChanging(false) }}
      >
        <AnswerButtons
          alert={alert}
          userId={userId}
          onAnswered={(answer) => {
            setChanging(false);
            if (answer === 'available' && response?.answer !== answer) onAccepted();
          }}
        />
      </Section>
    );
  }

  const look =
    response.answer === 'available'
      ? ({
          tone: 'good',
          icon: Check,
          title: t('alerts.youAreComing'),
          text: describeComing(response, format),
        } as const)
      : ({ tone: 'muted', icon: X, title: t('alerts.youDeclined') } as const);
  return (
    <Notice {...look} action={{ label: t('alerts.changeAnswer'), onPress: () => setChanging(true) }}>
      {response.syncState === 'local' && (
        <Text variant="label" tone="caution">
          {t('alerts.answerWaits')}
        </Text>
      )}
    </Notice>
  );
}
