import type { Sample } from './sample';

export async function seedMissions(_sample: Sample) {}
