/** The readers and writers of map files stay out of the first visit. */
export const loadArchives = () => import('@bringsel/core/map-archives');
