import { GLYPH_FILES, WORLD_FILE } from './bundled';
import type * as Native from './map-resources';

/** The browser's map reads `archive://` addresses in components/map/browser/archive-protocol. */
const archiveAt = (place: string, name: string) => ({ tiles: [`archive://${place}/${name}/{z}/{x}/{y}`] });

export const prepareMapResources: typeof Native.prepareMapResources = async ({ storageId }) => ({
  glyphs: `${location.origin}/map-assets/${GLYPH_FILES}`,
  world: archiveAt('map-assets', WORLD_FILE),
  storedMap: (fileName) => archiveAt(storageId, fileName),
});
