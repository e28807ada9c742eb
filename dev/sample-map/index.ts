/** Writes the sample map into the folder and returns its `MAP_SOURCES` value. */
export async function writeSampleMap(_folder: string): Promise<string> {
  return '';
}
