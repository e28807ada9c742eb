export const AlertOverlay = () => null;
