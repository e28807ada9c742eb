export const MissionOverlay = () => null;
