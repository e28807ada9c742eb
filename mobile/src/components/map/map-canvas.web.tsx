import { useEffect, useState, type ComponentType } from 'react';
import type { CanvasProps } from './types';
import { useLatest } from './use-latest';

/** MapLibre loads with the first map. If it cannot, the screen around it must go on working. */
export default function MapCanvas(props: CanvasProps) {
  const latest = useLatest(props);
  const [loaded, setLoaded] = useState<{ default: ComponentType<CanvasProps> }>();
  useEffect(
    () => void import('./browser/canvas').then(setLoaded, () => latest.current.onFailure()),
    [latest],
  );
  return loaded && <loaded.default {...props} />;
}
