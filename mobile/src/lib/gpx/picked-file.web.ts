import type { DocumentPickerAsset } from 'expo-document-picker';

export const openPickedFile = ({ file }: DocumentPickerAsset) => file!;
