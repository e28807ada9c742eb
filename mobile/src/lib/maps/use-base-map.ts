import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import { useMemo } from 'react';
import { useTheme } from '../../theme';

export function useBaseMap(_sourceId?: string) {
  const { color } = useTheme();
  return useMemo(() => {
    const style: StyleSpecification = {
      version: 8,
      sources: {},
      layers: [{ id: 'ground', type: 'background', paint: { 'background-color': color.goodWash } }],
    };
    return { style, credit: '' };
  }, [color]);
}
