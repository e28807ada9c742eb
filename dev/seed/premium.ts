import type { Sample } from './sample';

export async function seedPremium(_sample: Sample) {}
