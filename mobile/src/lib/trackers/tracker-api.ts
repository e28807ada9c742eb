import { trackerSecretSchema, trackerStatusSchema } from '@bringsel/core';
import type { Api } from '../api/client';

export const fetchTrackerStatus = async (api: Api, trackerId: string) =>
  trackerStatusSchema.parse((await api.get(`/api/trackers/${trackerId}`)).data);

/** The earlier secret stops working. */
export const issueTrackerSecret = async (api: Api, trackerId: string) =>
  trackerSecretSchema.parse((await api.post(`/api/trackers/${trackerId}/secret`, {})).data).secret;

export const revokeTrackerSecret = (api: Api, trackerId: string) =>
  api.delete(`/api/trackers/${trackerId}/secret`);
