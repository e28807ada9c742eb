export async function prepareScannerAssets(_publicFolder: string) {}
