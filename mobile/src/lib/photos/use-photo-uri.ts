import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../query-client';
import type { AppSession } from '../session/app-session';
import { useSession } from '../session/hooks';
import { photoFiles } from './photo-files';
import { photoIdOf } from './photo-url';

/** A local address for the photo, fetched on first view and then kept for use offline. */
export async function loadPhotoUri({ api, storageId }: AppSession, photoUrl: string) {
  const photoId = photoIdOf(photoUrl);
  const kept = await photoFiles.uriOf(storageId, photoId);
  if (kept) return kept;
  const { data } = await api.get<ArrayBuffer>(photoUrl, { responseType: 'arraybuffer' });
  await photoFiles.write(storageId, photoId, data);
  return photoFiles.uriOf(storageId, photoId);
}

export function usePhotoUri(photoUrl: string | null | undefined): string | null {
  const session = useSession();
  const { data } = useQuery({
    queryKey: queryKeys.device('photo', photoUrl),
    queryFn: () => loadPhotoUri(session, photoUrl!),
    enabled: !!photoUrl,
    staleTime: Infinity,
    // A record arrives before its photo, which may still be on a phone in the forest.
    retry: true,
  });
  return data ?? null;
}
