import { sortBy } from 'es-toolkit';
import RadioOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAlarm } from '../../../lib/alerts/use-alarm';
import { joinParts } from '../../../lib/format';
import { headlineOf, markRead, NEWS_KINDS, type RaisedNews } from '../../../lib/missions/field-news';
import { useSession } from '../../../lib/session/hooks';
import { useFormat } from '../../../lib/use-format';
import { floatingShadow, size, space, themedStyles } from '../../../theme';
import { Button, Card, IconButton, Row, useWideScreen } from '../../ui';
import { EVENT_LOOKS } from '../log/event-looks';
import { showOnMap } from './show-on-map';

const CHIMES_WITHIN_MS = 5_000;
const LOOKS = { ...EVENT_LOOKS, silent: { icon: RadioOff, tone: 'danger' } } as const;

/** Sounds for news that has just come, and not again when the app is reopened. */
function Chime({ raisedAt }: { raisedAt: number }) {
  const { store } = useSession();
  const [isFresh] = useState(() => store.now() - raisedAt < CHIMES_WITHIN_MS);
  useAlarm(isFresh, 'chime');
  return null;
}

/** Shows the most urgent, and takes no focus from what the commander is typing. */
export function FieldNewsBanner({ unread }: { unread: RaisedNews[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { store } = useSession();
  const wide = useWideScreen();
  const { top } = useSafeAreaInsets();
  const news = sortBy(unread, [({ kind }) => NEWS_KINDS.indexOf(kind), (one) => -one.t])[0]!;
  const lastRaisedAt = Math.max(...unread.map(({ raisedAt }) => raisedAt));
  const time = format.time(news.t);
  return (
    <View style={[styles.place, wide ? styles.inCorner : { top }]}>
      <Chime key={lastRaisedAt} raisedAt={lastRaisedAt} />
      <Card flush role="alert" style={styles.banner}>
        <Row
          {...LOOKS[news.kind]}
          title={headlineOf(news)}
          subtitle={news.kind === 'silent' ? t('fieldNews.lastHeard', { time }) : joinParts(time, news.text)}
          onPress={() => markRead(store, [news]).then(() => showOnMap(news))}
          action={
            <IconButton icon={X} label={t('fieldNews.dismiss')} onPress={() => markRead(store, [news])} />
          }
        />
        {unread.length > 1 && (
          <Button
            kind="quiet"
            label={t('fieldNews.dismissAll', { number: unread.length })}
            onPress={() => markRead(store, unread)}
          />
        )}
      </Card>
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  place: {
    position: 'absolute',
    right: 0,
    left: 0,
    alignItems: 'center',
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  inCorner: { bottom: 0, left: 'auto', width: size.sidePanel },
  banner: {
    width: '100%',
    maxWidth: size.dialog,
    borderWidth: 2,
    borderColor: color.signal,
    ...floatingShadow,
  },
}));
