export { GpxImport as default } from '../../../src/components/tracks/import/gpx-import';
