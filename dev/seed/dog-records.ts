import type { Sample } from './sample';

export async function seedDogRecords(_sample: Sample) {}
