import { createContext, useContext } from 'react';

export const LeftBehindContext = createContext(false);

/** Whether the user has left this screen by the sidebar. It stays for Back, but must not slow the others down. */
export const useLeftBehind = () => useContext(LeftBehindContext);
