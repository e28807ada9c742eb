import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

/** The browser's QR reader, in the version that barcode-detector was built for. */
export async function prepareScannerAssets(publicFolder: string) {
  const { resolve } = createRequire(import.meta.resolve('barcode-detector'));
  await cp(resolve('zxing-wasm/reader/zxing_reader.wasm'), join(publicFolder, 'scanner/zxing_reader.wasm'));
}
