import type { Sample } from './sample';

export async function seedTracks(_sample: Sample) {}
