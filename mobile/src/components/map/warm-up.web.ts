/** Loads MapLibre and starts its workers, where a map is about to be opened. That map reports any failure. */
export const warmUpMap = () =>
  void import('./browser/canvas').then(
    ({ prewarm }) => prewarm(),
    () => {},
  );
