import { pointOfEvent } from '@bringsel/core';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { useLocalQuery, useRecord, useRecords } from '../../lib/db/hooks';
import { joinParts } from '../../lib/format';
import { markRead, type FieldNews } from '../../lib/missions/field-news';
import { markUnderstood, ORDERS, unreadOrder, type Order } from '../../lib/missions/orders';
import { useFieldNews } from '../../lib/missions/use-field-news';
import { useSession } from '../../lib/session/hooks';
import { useNameOf } from '../../lib/team/use-people';
import { useFormat } from '../../lib/use-format';
import { CoordinateLine } from '../places/coordinate-line';
import { Button } from '../ui';
import { FieldNewsBanner } from './command/field-news-banner';
import { showOnMap } from './command/show-on-map';
import { EVENT_LOOKS } from './log/event-looks';
import { CallButton } from './personnel/call-button';
import { RingingScreen } from './ringing-screen';

/** A call for help, a recall or a closing covers whatever screen is open. Other news from the field floats over it. */
export function MissionOverlay() {
  const order = useLocalQuery({ topics: [ORDERS], key: [], read: unreadOrder }).data;
  const unread = useFieldNews().filter(({ read }) => !read);
  const call = unread.find(({ kind }) => kind === 'help');
  if (call) return <HelpScreen key={call.id} call={call} />;
  if (order) return <OrderScreen key={order.missionId + order.t} order={order} />;
  return unread.length > 0 && <FieldNewsBanner unread={unread} />;
}

function HelpScreen({ call }: { call: FieldNews }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { store } = useSession();
  const understand = () => markRead(store, [call]);
  return (
    <RingingScreen
      {...EVENT_LOOKS.help}
      headline={t('missionLog.kinds.help')}
      text={call.who}
      details={joinParts(format.time(call.t), call.text)}
      onClose={understand}
    >
      {call.at && <CoordinateLine at={call.at} title={t('missionLog.point')} />}
      <Button
        large
        label={t('fieldNews.showOnMap')}
        onPress={() => understand().then(() => showOnMap(call))}
      />
      {call.authorId && <CallButton userId={call.authorId} />}
      <Button kind="quiet" label={t('missionOrders.understood')} onPress={understand} />
    </RingingScreen>
  );
}

function OrderScreen({ order }: { order: Order }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNameOf();
  const { store, userId } = useSession();
  const { missionId } = order;
  const leads = useRecord('mission', missionId).data?.commanderId === userId;
  const find = useRecords('missionEvent', { where: { missionId, t: order.t, change: 'personFound' } })
    .data?.[0];
  const foundAt = find && pointOfEvent(find);
  const understand = () => markUnderstood(store, order);
  return (
    <RingingScreen
      icon={Megaphone}
      tone={order.reason === 'personFound' ? 'good' : 'signal'}
      headline={t(`missionOrders.${order.reason}.title`)}
      text={leads ? find?.text : t(`missionOrders.${order.reason}.text`)}
      details={joinParts(order.title, format.time(order.t), order.authorId && nameOf(order.authorId))}
      onClose={understand}
    >
      {foundAt && <CoordinateLine at={foundAt} title={t('missionLog.point')} />}
      <Button large label={t('missionOrders.understood')} onPress={understand} />
      {find && (
        <Button
          large
          kind="plain"
          label={t('fieldNews.showOnMap')}
          onPress={() => understand().then(() => showOnMap(find))}
        />
      )}
      {leads && <CallButton userId={order.authorId} />}
    </RingingScreen>
  );
}
