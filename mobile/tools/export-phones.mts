import { runExpo } from './expo-cli.mjs';
import { prepareAssets } from './prepare-assets.mjs';

await prepareAssets('.');
await runExpo('.', ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', 'dist-phones']);
