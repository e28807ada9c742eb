import { cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { BRAND } from '../src/brand';
import { prepareMapAssets } from './map-assets.mjs';
import { prepareScannerAssets } from './scanner-assets.mjs';

const pathOf = (specifier: string) => fileURLToPath(import.meta.resolve(specifier));

/** Builds what the app ships and the repository does not hold, from installed packages and without a download. */
export async function prepareAssets(projectFolder: string) {
  const publicFolder = join(projectFolder, 'public');
  await mkdir(publicFolder, { recursive: true });
  await Promise.all(
    [preparePage, prepareFonts, prepareMapAssets, prepareScannerAssets].map((prepare) =>
      prepare(publicFolder),
    ),
  );
}

async function preparePage(publicFolder: string) {
  const manifest = {
    name: 'Bringsel',
    start_url: '/',
    display: 'standalone',
    theme_color: BRAND.ground,
    icons: [{ src: '/icon.png', sizes: '1024x1024', type: 'image/png' }],
  };
  await writeFile(join(publicFolder, 'manifest.json'), JSON.stringify(manifest));
  await cp(pathOf('./index.html'), join(publicFolder, 'index.html'));
  await cp(pathOf('../assets/icon.png'), join(publicFolder, 'icon.png'));
}

async function prepareFonts(publicFolder: string) {
  const sheets = await Promise.all(
    [400, 500, 600].map((weight) => readFile(pathOf(`@fontsource/inter/${weight}.css`), 'utf8')),
  );
  const css = sheets.join('\n').replace(/, url\([^)]+\) format\('woff'\)/g, '');
  for (const [file] of css.matchAll(/files\/[\w-]+\.woff2/g)) {
    await cp(pathOf(`@fontsource/inter/${file}`), join(publicFolder, 'fonts', file));
  }
  await writeFile(join(publicFolder, 'fonts/inter.css'), css);
}
