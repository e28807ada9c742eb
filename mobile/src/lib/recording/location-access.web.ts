import { router } from 'expo-router';
import type { LocationAccess } from './location-prompts';

const permissionState = async () => (await navigator.permissions.query({ name: 'geolocation' })).state;

export const locationAccess: LocationAccess = {
  isBlocked: async () => (await permissionState()) === 'denied',
  async request() {
    if ((await permissionState()) === 'granted') return 'granted';
    // Only asking for a position makes the browser ask its user. The timeout starts after their answer.
    return new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'locationDenied' : 'granted'),
        { timeout: 1_000, maximumAge: Infinity },
      ),
    );
  },
  /** A browser has no such permission to give. */
  requestBackground: async () => {},
  /** A page cannot open the browser's own settings, so ours say where they are. */
  openSettings: async () => router.push('/settings/location'),
};
