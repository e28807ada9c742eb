import { lazy, Suspense } from 'react';
import type { CanvasProps } from './types';

// MapLibre is larger than the rest of the first visit, so it loads with the first map.
const BrowserCanvas = lazy(() => import('./browser/canvas'));

export default function MapCanvas(props: CanvasProps) {
  return (
    <Suspense>
      <BrowserCanvas {...props} />
    </Suspense>
  );
}
