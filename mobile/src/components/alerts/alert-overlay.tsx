import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reply } from '../../lib/alerts/actions';
import { describeNews } from '../../lib/alerts/describe-alert';
import { useAlertNews } from '../../lib/alerts/hooks';
import { dismissNews, type AlertNews } from '../../lib/alerts/news';
import { useAlarm } from '../../lib/alerts/use-alarm';
import { useSession } from '../../lib/session/hooks';
import { size, useTheme } from '../../theme';
import { LiveNotice } from '../shell/live-notice';
import { Button, Column, IconButton, Inline, Text } from '../ui';
import { AnswerButtons } from './answer-buttons';
import { useAskToNotifyOnPhones } from './use-gets-alerts';
import { Takeover } from './takeover';
import { useAlertOrigin } from './use-alert-origin';

export function AlertOverlay() {
  const news = useAlertNews().data?.[0];
  useAskToNotifyOnPhones();
  return news && <NewsScreen key={news.id} news={news} />;
}

function NewsScreen({ news }: { news: AlertNews }) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const { store, userId } = useSession();
  const { alert, kind } = news;
  const origin = useAlertOrigin(alert);
  const [ringing, setRinging] = useState(true);
  const [accepting, setAccepting] = useState(false);
  const [answered, setAnswered] = useState(false);
  useAlarm(ringing && !answered);

  const [Icon, tone] = kind === 'call' ? [Siren, 'signal' as const] : [Undo2, 'accent' as const];
  const dismiss = () => store.transact((records) => dismissNews(records, news));

  function startAccepting() {
    setRinging(false);
    setAccepting(true);
  }

  function leave(answer: Reply['answer']) {
    setAnswered(true);
    if (answer === 'available') router.navigate(`/alerts/${alert.id}?then=mission`);
  }

  if (answered) return null;
  return (
    <Takeover label={describeNews(news)} tone={tone} onClose={dismiss}>
      <Column gap="md">
        <Inline gap="md">
          <Icon size={size.largeIcon} color={color[tone]} />
          <Text variant="heading" tone={tone} grow>
            {describeNews(news)}
          </Text>
          {/* It takes the focus, so a key meant for the screen below answers nothing. */}
          <IconButton
            icon={ringing ? Volume2 : VolumeOff}
            label={t('alerts.silence')}
            onPress={() => setRinging(false)}
          />
        </Inline>
        {/* The words make room, so that the second tap needs no scrolling on a small phone. */}
        <Text variant={accepting ? 'heading' : 'title'} role="heading" aria-level={2}>
          {kind === 'call' ? alert.title : t(`alerts.news.${kind}Text`)}
        </Text>
        {accepting ? (
          !!alert.briefing && <Text variant="compact">{alert.briefing}</Text>
        ) : (
          <>
            <Text>{kind === 'call' ? alert.briefing || t('alerts.canYouCome') : alert.title}</Text>
            <Text variant="compact" tone="muted">
              {origin}
            </Text>
          </>
        )}
      </Column>
      {kind === 'call' ? (
        <Column gap="md">
          <LiveNotice />
          <AnswerButtons alert={alert} userId={userId} onTouched={startAccepting} onAnswered={leave} />
          <Button kind="quiet" label={t('alerts.later')} onPress={dismiss} />
        </Column>
      ) : (
        <Button large label={t('alerts.understood')} onPress={dismiss} />
      )}
    </Takeover>
  );
}
