import { SEARCH_TYPES } from '@bringsel/core';
import type { TFunction } from 'i18next';
import { SEARCH_TYPE_ICONS } from '../training/search-type-icons';

export const searchTypeOptions = (t: TFunction) =>
  SEARCH_TYPES.map((value) => ({ value, label: t(`searchTypes.${value}`), icon: SEARCH_TYPE_ICONS[value] }));
