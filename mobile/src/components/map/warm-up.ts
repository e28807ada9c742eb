/** A phone has MapLibre built in. */
export const warmUpMap = () => {};
