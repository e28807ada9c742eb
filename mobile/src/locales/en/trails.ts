export const trails = {};
