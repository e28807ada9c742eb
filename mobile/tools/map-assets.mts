export async function prepareMapAssets(_publicFolder: string) {}
