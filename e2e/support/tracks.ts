import { saveTrackWithPoints } from '../../server/src/tracks/chunks';
import { button, expect } from './fixtures';

export const addTrack = (server, owner, fields, segments) =>
  server.context.records.transact(owner.id, (records) =>
    saveTrackWithPoints(records, { ownerId: owner.id, source: 'phone', ...fields }, segments),
  );

/** `file` is a path, or `{ name, mimeType, buffer }`. */
export async function chooseGpx(page, file, label = 'Import GPX') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(file);
}

/** `words` is a figure's label and value, such as "Points: 5". */
export const expectFigure = (page, words) =>
  expect(page.getByRole('group', { name: words, exact: true })).toBeVisible();
