import type { LatLon } from '@bringsel/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type MapPreferences = {
  /** The chosen base map. Empty for the server's first. */
  sourceId: string;
  showsGrid: boolean;
  hiddenMapIds: string[];
  /** Where a map opens that has nothing of its own to show. */
  lastView: { center: LatLon; zoom: number };
};

/** The last view of a user who has not moved a map yet. */
export const WORLD_VIEW = { center: { lat: 35, lon: 0 }, zoom: 1 };

export const useMapPreferences = create<MapPreferences>()(
  persist(
    (): MapPreferences => ({ sourceId: '', showsGrid: false, hiddenMapIds: [], lastView: WORLD_VIEW }),
    {
      name: 'bringsel.map',
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);
