import type { Sample } from './sample';

export async function seedTeamLife(_sample: Sample) {}
