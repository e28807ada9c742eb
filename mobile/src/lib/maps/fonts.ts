export const MAP_FONTS = { regular: 'noto-regular', bold: 'noto-semibold', italic: 'noto-italic' } as const;
