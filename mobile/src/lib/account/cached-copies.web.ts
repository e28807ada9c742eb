/** A browser's downloads are the user's own files, and out of the app's reach. */
export async function removeCachedCopies() {}
