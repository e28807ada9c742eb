const OWN_FILES = { locateFile: (name: string) => `/scanner/${name}` };

/** expo-camera reads codes with this library, which by itself would fetch its WebAssembly from a public CDN. */
export async function prepareQrReader() {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: OWN_FILES });
}
