import type { Sample } from './sample';

export async function seedRoster(_sample: Sample) {}
