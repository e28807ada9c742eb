const PREFIX = '/media/';

export const photoUrlOf = (photoId: string) => `${PREFIX}${photoId}` as const;

export const photoIdOf = (photoUrl: string) => photoUrl.slice(PREFIX.length);
