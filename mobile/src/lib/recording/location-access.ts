import * as Location from 'expo-location';
import { Linking } from 'react-native';
import type { LocationAccess } from './location-prompts';

export const locationAccess: LocationAccess = {
  async isBlocked() {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    return !granted && !canAskAgain;
  },
  async request() {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return 'locationDenied';
    return (await Location.hasServicesEnabledAsync()) ? 'granted' : 'locationOff';
  },
  async requestBackground(explain) {
    const { granted, canAskAgain } = await Location.getBackgroundPermissionsAsync();
    if (!granted && canAskAgain && (await explain())) await Location.requestBackgroundPermissionsAsync();
  },
  openSettings: () => Linking.openSettings(),
};
