import type { Sample } from './sample';

export async function seedPlans(_sample: Sample) {}
