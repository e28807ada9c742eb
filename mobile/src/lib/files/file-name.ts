const MAX_LETTERS = 60;

/** Keeps letters and digits of any script, which every file system and handheld accepts. */
export function fileNameFor(title: string, extension: string): string {
  const words = title.normalize().match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Bringsel'];
  return `${[...words.join('-')].slice(0, MAX_LETTERS).join('')}.${extension}`;
}
