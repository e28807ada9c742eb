/** Parts of time zone ids that people know by another name. All others are shown as they are. */
const timeZonePlaces: Record<string, string> = {
  Calcutta: 'Kolkata',
  Canary: 'Canary Islands',
  Christmas: 'Christmas Island',
  Easter: 'Easter Island',
  Faeroe: 'Faroe Islands',
  Godthab: 'Nuuk',
  Indian: 'Indian Ocean',
  Katmandu: 'Kathmandu',
  Kiev: 'Kyiv',
  Rangoon: 'Yangon',
  Saigon: 'Ho Chi Minh City',
  Tirane: 'Tirana',
};

export const timeZones = { timeZonePlaces };
