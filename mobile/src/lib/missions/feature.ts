import type { MissionState } from '@bringsel/core';
import { getBatteryLevelAsync } from 'expo-battery';
import i18next from 'i18next';
import { AppState } from 'react-native';
import { reportFault } from '../crash-reports';
import { notifyNow } from '../notifications';
import { onPosition, recorderOf, type PositionEvent } from '../recording/recorders';
import type { AppSession, DeviceFeature } from '../session/app-session';
import { headlineOf, type FieldNews } from './field-news';
import { hearState, syncedStates, type Order } from './orders';
import { POSITION_OUTBOX, PositionSender } from './position-sender';
import { currentSharing, endSharing, endSharingIfOver, SHARING } from './sharing';
import { DOWNLOAD_TABLES, forgetOrphanedDownloads } from './track-downloads';
import { watchField } from './watch-field';

/** Null where the device does not tell, which must not hold the position back. */
async function phoneBattery() {
  const level = await getBatteryLevelAsync().catch(() => -1);
  return level < 0 ? null : level * 100;
}

const notifyOf = ({ missionId, reason, title }: Order) =>
  notifyNow({
    // The alert announces a stand-down too, and one notification replaces the other.
    id: `${reason === 'stoodDown' ? 'alert' : 'mission'}-${missionId}`,
    title: `${i18next.t(`missionOrders.${reason}.title`)}: ${title}`,
    body: i18next.t(`missionOrders.${reason}.text`),
    href: `/missions/${missionId}`,
    urgent: true,
  });

/** An app that is in front shows it itself. */
const notifyOfNews = async (news: FieldNews) =>
  AppState.currentState !== 'active' &&
  notifyNow({
    id: `field-${news.id}`,
    title: headlineOf(news),
    body: news.text || i18next.t('fieldNews.showOnMap'),
    href: `/missions/${news.missionId}/map?show=${news.id}`,
    urgent: true,
  });

function start(session: AppSession) {
  const { store, realtime } = session;
  const recorder = recorderOf(session);
  const sender = new PositionSender(session, hear);
  let stopped = false;
  const run = (work: Promise<unknown>) => void work.catch((error: unknown) => stopped || reportFault(error));

  async function hear(state: MissionState) {
    const order = state.order && (await store.transact((records) => hearState(records, state)));
    if (order) await notifyOf(order);
  }

  async function share({
    source,
    role,
    dogId,
    point,
    battery,
  }: Pick<PositionEvent, 'source' | 'role' | 'dogId' | 'point' | 'battery'>) {
    const sharing = await currentSharing(store);
    // The server passes on a network tracker's positions itself.
    const isDog = source === 'bluetooth' && role === 'dog';
    if (!sharing || (source !== 'phone' && !isDog)) return;
    const charge = isDog ? battery : await phoneBattery();
    const carrier = isDog ? ({ role: 'dog', dogId } as const) : ({ role: 'handler', dogId: null } as const);
    const { lat, lon, acc, t } = point;
    await sender.send(
      sharing.missionId,
      { ...carrier, lat, lon, acc, t: Math.round(t), battery: charge && Math.round(charge) },
      { inBackground: AppState.currentState !== 'active' },
    );
  }

  async function followRecords(topics: ReadonlySet<string>) {
    const { fix } = recorder.state.getState().phone;
    // The recording's first fix can come before sharing has begun.
    if (topics.has(SHARING) && fix)
      run(share({ source: 'phone', role: 'handler', dogId: null, point: fix, battery: null }));
    const touches = (...types: string[]) => ['mission', ...types].some((type) => topics.has(type));
    if (touches('missionEvent')) for (const state of await syncedStates(store)) await hear(state);
    if (recorder.recording && touches('checkIn', 'positionSharing')) await store.transact(endSharingIfOver);
    if (touches()) await forgetOrphanedDownloads(store);
  }

  const stops = [
    onPosition((event) => event.session === session && share(event)),
    store.onChange((topics) => run(followRecords(topics))),
    recorder.state.subscribe(({ loaded, recording }, before) => {
      if (loaded && !recording && (before.recording || !before.loaded)) run(store.transact(endSharing));
    }),
    realtime.on('ready', () => run(sender.uploadNow())),
    realtime.on<MissionState>('mission.status', (state) => run(hear(state))),
    realtime.on<Parameters<PositionSender['confirm']>[0]>('position.stored', (receipt) =>
      run(sender.confirm(receipt)),
    ),
  ];
  const stopWatching = watchField(session, (news) => run(notifyOfNews(news)));
  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
    return Promise.all([sender.stop(), stopWatching()]);
  };
}

export const missionsFeature: DeviceFeature = {
  name: 'missions',
  migrations: [DOWNLOAD_TABLES + POSITION_OUTBOX],
  start,
};
