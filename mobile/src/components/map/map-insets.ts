import type { MapInsets } from '@bringsel/core';
import { createContext } from 'react';

export const NO_INSETS: MapInsets = { top: 0, right: 0, bottom: 0, left: 0 };

/** How far panels and bars reach over the map. */
export const MapInsetsContext = createContext(NO_INSETS);
