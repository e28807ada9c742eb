// Exports the Expo project in the working folder to dist/, ready to work offline.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { runExpo } from './expo-cli.mjs';
import { prepareAssets } from './prepare-assets.mjs';

const OUTPUT = 'dist';

await prepareAssets('.');
await runExpo('.', ['export', '--platform', 'web', '--output-dir', OUTPUT]);
await addServiceWorker();
if (!process.argv.includes('--uncompressed')) await precompress();

async function addServiceWorker() {
  const page = join(OUTPUT, 'index.html');
  await writeFile(
    page,
    (await readFile(page, 'utf8')).replace('</head>', '<link rel="serviceworker" href="/sw.js"></head>'),
  );
  await generateSW({
    globDirectory: OUTPUT,
    globPatterns: ['**/*'],
    // Replaces the default, which would skip SQLite's WebAssembly for lying under node_modules.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    swDest: join(OUTPUT, 'sw.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|media|health)\b/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}

async function precompress() {
  const files = (await readdir(OUTPUT, { recursive: true })).filter((file) =>
    /\.(js|mjs|css|html|json|wasm|pbf)$/.test(file),
  );
  await Promise.all(
    files.map(async (file) => {
      const path = join(OUTPUT, file);
      const content = await readFile(path);
      await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
      await writeFile(`${path}.gz`, await promisify(gzip)(content));
    }),
  );
}
