import { prepareZXingModule } from 'barcode-detector';

/** expo-camera reads codes with this library, which by itself would fetch its WebAssembly from a public CDN. */
export async function prepareQrReader() {
  prepareZXingModule({ overrides: OWN_FILES });
}

const OWN_FILES = { locateFile: (name: string) => `/scanner/${name}` };
