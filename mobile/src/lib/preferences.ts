import type { Language } from '@bringsel/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const THEME_CHOICES = ['system', 'day', 'night'] as const;

/** Settings of this device. Those of the account live in its `user` record. */
type Preferences = {
  theme: (typeof THEME_CHOICES)[number];
  /** Follows the signed-in account. Before the first sign-in, the device's language counts. */
  language: Language | null;
  serverUrl: string | null;
  activeOrgId: string | null;
};

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', language: null, serverUrl: null, activeOrgId: null }), {
    name: 'bringsel.preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
