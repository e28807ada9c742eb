import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { explain, type LocationAccess } from './location-prompts';
import type { SourceWarning } from './position-source';

/** Switches that the app's own page in the settings does not have. */
const ANDROID_PAGES: Partial<Record<SourceWarning, string>> = {
  locationOff: 'android.settings.LOCATION_SOURCE_SETTINGS',
  batterySaver: 'android.settings.BATTERY_SAVER_SETTINGS',
};

export const locationAccess: LocationAccess = {
  async isBlocked() {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    return !granted && !canAskAgain;
  },
  async request() {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return 'locationDenied';
    return (await Location.hasServicesEnabledAsync()) ? 'granted' : 'locationOff';
  },
  async requestBackground(mayAsk) {
    const { granted, canAskAgain } = await Location.getBackgroundPermissionsAsync();
    if (granted || !canAskAgain || !(await mayAsk())) return;
    const answer = await Location.requestBackgroundPermissionsAsync();
    if (answer.granted && (await isBatteryOptimizationEnabledAsync())) void explain('batteryOptimised');
  },
  openSettings(about) {
    const page = Platform.OS === 'android' && about && ANDROID_PAGES[about];
    return page ? Linking.sendIntent(page) : Linking.openSettings();
  },
};
