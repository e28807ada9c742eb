import type { Sample } from './sample';

export async function seedTraining(_sample: Sample) {}
