import { openURL } from 'expo-linking';

/** The zero in `+49 (0) 171 …` is not dialled. */
export const callNumber = (phone: string) =>
  openURL(`tel:${phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '')}`);
