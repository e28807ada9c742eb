import { invitationPreviewSchema } from '@bringsel/core';
import { queryOptions } from '@tanstack/react-query';
import { createApi } from '../../lib/api/client';
import { queryKeys } from '../../lib/query-client';
import { chosenServerUrl } from '../../lib/session/chosen-server';

/** Needs no sign-in, so that people see who invites them before they make an account. */
export const invitationPreview = (code: string) =>
  queryOptions({
    queryKey: queryKeys.server('invitation', code),
    queryFn: async () =>
      invitationPreviewSchema.parse(
        (await createApi(chosenServerUrl()).post('/api/invitations/preview', { code })).data,
      ),
  });
