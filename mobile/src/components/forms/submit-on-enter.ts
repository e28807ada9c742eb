import { createContext, useContext } from 'react';
import { Platform } from 'react-native';

export const SubmitContext = createContext<(() => unknown) | undefined>(undefined);

/** On a phone, the same key only puts the keyboard away. */
export function useSubmitOnEnter() {
  const submit = useContext(SubmitContext);
  return Platform.OS === 'web' ? submit : undefined;
}
