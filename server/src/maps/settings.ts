export const mapSettings = {};
