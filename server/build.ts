import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  entryPoints: ['src/main.ts', 'src/operator.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  // Core is TypeScript source, so it is the one dependency that goes into the bundle.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@bringsel/core'),
});
