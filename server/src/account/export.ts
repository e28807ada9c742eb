import { readFile } from 'node:fs/promises';
import { isHiddenTrail, unpackFixes, writeGpx, type Language, type Track } from '@bringsel/core';
import { and, eq } from 'drizzle-orm';
import { groupBy, pick, sortBy } from 'es-toolkit';
import { describeAccount } from '../auth/accounts';
import { countAttempt, type Limit } from '../auth/limits';
import type { App, Context } from '../context';
import { offlineAreas, photos, subscriptions, trailPages } from '../db/schema';
import { photoPath } from '../media/photo-files';
import { readTrackSegments } from '../tracks/chunks';
import { ownRecordsOf } from './own-records';
import { devicesOf } from './sign-in-settings';
import { zipStream, type ZipEntry } from './zip-stream';

const EXPORT_LIMIT: Limit = { name: 'data exports', attempts: 10, minutes: 60 };

const GUIDE: Record<Language, string> = {
  en: `Your data from Bringsel

account.json     Your address, signed-in devices, offline map areas and subscriptions.
records/         Your entries, and the team's entries that name you. One file for each kind.
tracks/          Every point of each track, as GPX. The file name ends in the id from records/track.json.
                 A blind trail is left out until you have worked or revealed it.
live-positions/  The positions that you shared in missions, as GPX.
photos/          Your photos. The file name is the end of an entry's photoUrl.

Times in the JSON files count milliseconds since 1 January 1970, UTC.
`,
  de: `Deine Daten aus Bringsel

account.json     Deine Adresse, angemeldeten Geräte, Offline-Gebiete und Abos.
records/         Deine Einträge und die der Staffel, die dich nennen. Eine Datei je Art.
tracks/          Jeder Punkt jedes Tracks, als GPX. Der Dateiname endet mit der id aus records/track.json.
                 Ein verdeckter Trail fehlt, bis du ihn gearbeitet oder aufgedeckt hast.
live-positions/  Die Positionen, die du in Einsätzen geteilt hast, als GPX.
photos/          Deine Fotos. Der Dateiname ist das Ende der photoUrl eines Eintrags.

Zeiten in den JSON-Dateien zählen Millisekunden seit dem 1. Januar 1970, UTC.
`,
};

export function dataExport(app: App, context: Context) {
  app.get(
    '/api/account/export',
    { schema: { summary: "All of the user's data as a ZIP archive, with tracks' points and photos." } },
    async ({ userId }, reply) => {
      await countAttempt(context, EXPORT_LIMIT, userId);
      return reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="Bringsel.zip"')
        .send(zipStream(filesOf(context, userId)));
    },
  );
}

const jsonFile = (name: string, data: unknown) => ({
  path: `${name}.json`,
  content: JSON.stringify(data, null, 2),
});

async function* filesOf(context: Context, userId: string): AsyncGenerator<ZipEntry> {
  yield await accountFile(context, userId);
  const own = await ownRecordsOf(userId, context.records.reader());
  yield { path: 'README.txt', content: GUIDE[own.user![0]!.language] };
  for (const [type, records] of Object.entries(own)) yield jsonFile(`records/${type}`, records);
  for (const track of own.track ?? []) if (!isHiddenTrail(track)) yield await trackFile(context, track);
  yield* livePositionFiles(context, userId);
  yield* photoFiles(context, userId);
}

async function accountFile(context: Context, userId: string) {
  const held = await context.db.select().from(subscriptions).where(eq(subscriptions.userId, userId));
  return jsonFile('account', {
    ...(await describeAccount(context, userId)),
    devices: await devicesOf(context.db, userId),
    offlineAreas: await context.db.select().from(offlineAreas).where(eq(offlineAreas.userId, userId)),
    subscriptions: held.map((subscription) => pick(subscription, ['source', 'plan', 'expiresAt', 'renewal'])),
  });
}

async function trackFile({ db }: Context, { id, name, role, date, waypoints }: Track) {
  return {
    path: `tracks/${new Date(date).toISOString().slice(0, 10)}-${role}-${id}.gpx`,
    content: writeGpx({
      tracks: [{ name, type: role, segments: await readTrackSegments(db, id) }],
      waypoints: waypoints.map(({ mark, ...waypoint }) => ({ ...waypoint, type: mark })),
    }),
  };
}

async function* livePositionFiles({ db }: Context, userId: string) {
  const pages = await db.select().from(trailPages).where(eq(trailPages.userId, userId));
  for (const [missionId, ofMission] of Object.entries(groupBy(pages, (page) => page.missionId))) {
    const tracks = Object.values(groupBy(ofMission, ({ carrier }) => carrier)).map((ofCarrier) => {
      const points = ofCarrier.flatMap(({ fixes }) => unpackFixes(fixes));
      return { name: null, type: ofCarrier[0]!.role, segments: [sortBy(points, ['t'])] };
    });
    yield { path: `live-positions/${missionId}.gpx`, content: writeGpx({ tracks, waypoints: [] }) };
  }
}

async function* photoFiles({ db, settings }: Context, userId: string) {
  const uploaded = await db
    .select()
    .from(photos)
    .where(and(eq(photos.uploaderId, userId), eq(photos.stored, true)));
  for (const { id } of uploaded) {
    // A restored backup can lack a photo's file, which must not keep the rest from the user.
    const content = await readFile(photoPath(settings, id)).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
    });
    if (content) yield { path: `photos/${id}.jpg`, content };
  }
}
