import type { LayerSpecification } from '@maplibre/maplibre-react-native';
import { MAP_FONTS } from '../../lib/maps/bundled';
import type { MapOverlay } from './types';

export const MAX_MAP_ZOOM = 20;

export const sourceIdOf = (overlayId: string) => `overlay:${overlayId}`;

export const layersOf = ({ id, layers }: Pick<MapOverlay, 'id' | 'layers'>) =>
  layers.map(
    (layer, index) =>
      ({
        ...layer,
        id: `${sourceIdOf(id)}:${index}:${layer.type}`,
        source: sourceIdOf(id),
        ...(layer.type === 'symbol' && { layout: { ...layer.layout, 'text-font': [MAP_FONTS.bold] } }),
      }) as LayerSpecification,
  );
