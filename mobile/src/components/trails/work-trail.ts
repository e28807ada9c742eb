import type { Track } from '@bringsel/core';
import { router } from 'expo-router';

/** Opens Record, set up for a dog on this trail. */
export const workTrail = ({ id }: Track) => router.dismissTo(`/record?trailId=${id}`);
