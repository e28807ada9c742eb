import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { reportFault } from '../../lib/crash-reports';
import { recorderOf, useRecording } from '../../lib/recording';
import { phonePreview } from '../../lib/recording/phone-source';
import type { FeedState } from '../../lib/recording/recording';
import { useSession } from '../../lib/session/hooks';

const NOTHING = { isOn: false, fix: null, warning: null };

/** The receiver before Start. It stays off without location permission. */
export const usePositionPreview = create<Pick<FeedState, 'fix' | 'warning'> & { isOn: boolean }>(
  () => NOTHING,
);

/** Runs the receiver while the screen shows with no recording, which also warms it up. Nothing is stored. */
export function useRunPositionPreview() {
  const session = useSession();
  const isFocused = useIsFocused();
  const isIdle = !useRecording();
  useEffect(() => {
    if (!isFocused || !isIdle) return;
    const running = new AbortController();
    const show = (news: Partial<FeedState>) =>
      void (
        running.signal.aborted ||
        usePositionPreview.setState({ isOn: news.warning !== 'locationDenied', ...news })
      );
    phonePreview(session)(
      { fixes: async (fixes) => show({ fix: fixes.at(-1) }), warning: (warning) => show({ warning }) },
      running.signal,
    ).catch(reportFault);
    // At once, since a browser gives the recording's watch no first position while this one runs.
    const unsubscribe = recorderOf(session).state.subscribe(({ recording }) => recording && running.abort());
    return () => {
      unsubscribe();
      running.abort();
      usePositionPreview.setState(NOTHING);
    };
  }, [session, isFocused, isIdle]);
}
