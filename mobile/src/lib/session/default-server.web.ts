export const defaultServerUrl = location.origin;

/** The web app belongs to the server that it came from. */
export const canChooseServer = false;
