import type { Colors } from '../../theme';
import { trackOverlay, type DrawnTrack, type MapOverlay, type OverlayLayer } from '../map';

function thinnedFromAfar(layer: OverlayLayer): OverlayLayer {
  if (layer.type !== 'line') return layer;
  const width = Number(layer.paint?.['line-width']);
  return {
    ...layer,
    paint: {
      ...layer.paint,
      'line-width': ['interpolate', ['linear'], ['zoom'], 13, width * 0.3, 17, width],
    },
  };
}

/** A track that gets finer as the map zooms out. At full width, a night's lanes would hide the gaps between them. */
export function fineTrack(track: DrawnTrack, color: Colors): MapOverlay {
  const overlay = trackOverlay(track, color);
  return { ...overlay, layers: overlay.layers.map(thinnedFromAfar) };
}
