import { create } from 'zustand';
import type { SourceWarning } from './position-source';

export type LocationObstacle = 'locationDenied' | 'locationOff';

export interface LocationAccess {
  /** Whether asking is of no use, because the user has refused for good. */
  isBlocked(): Promise<boolean>;
  request(): Promise<'granted' | LocationObstacle>;
  /** Asks the system only if it would ask the user, and `mayAsk` has resolved to true. */
  requestBackground(mayAsk: () => Promise<boolean>): Promise<void>;
  /** Opens the page that mends the warning, or else the app's own. */
  openSettings(about?: SourceWarning): Promise<void>;
}

type Prompt = { topic: LocationObstacle | 'background' | 'batteryOptimised'; answer(goOn: boolean): void };

/** What the recording overlay should explain just now. */
export const useLocationPrompt = create<{ prompt: Prompt | null }>(() => ({ prompt: null }));

export function explain(topic: Prompt['topic']): Promise<boolean> {
  useLocationPrompt.getState().prompt?.answer(false);
  return new Promise((resolve) => {
    function answer(goOn: boolean) {
      useLocationPrompt.setState({ prompt: null });
      resolve(goOn);
    }
    useLocationPrompt.setState({ prompt: { topic, answer } });
  });
}
