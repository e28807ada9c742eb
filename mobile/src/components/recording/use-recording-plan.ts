import type { Tracker, TrackRole } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { usePremium } from '../../lib/billing';
import type { RecordingPlan } from '../../lib/recording';
import { useUsableTrackers } from '../trackers/use-trackers';

/** The tracker that a dog wears, if this user and device can record with it. */
export function useTrackerOf() {
  const trackers = useUsableTrackers();
  const premium = usePremium();
  return (dogId: string | null): Tracker | null =>
    (premium && dogId && trackers.find((tracker) => tracker.dogId === dogId)) || null;
}

/** For starting from another screen. If the dog wears a tracker, one press records the dog and its handler. */
export function usePlanFor() {
  const { t } = useTranslation();
  const trackerOf = useTrackerOf();
  return (role: TrackRole, dogId: string | null, name: string): RecordingPlan => {
    const tracker = trackerOf(dogId);
    if (!tracker) return { role, dogId, name };
    return { role: 'dog', dogId, name, tracker, handlerTrackName: `${name} (${t('trackRoles.handler')})` };
  };
}
