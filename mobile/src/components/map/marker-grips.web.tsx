/** In a browser, MapLibre's markers follow the mouse and the finger by themselves. */
export function MarkerGrips() {
  return null;
}
