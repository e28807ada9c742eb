export const equipment = {};
