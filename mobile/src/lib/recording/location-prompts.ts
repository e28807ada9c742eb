import { create } from 'zustand';

export type LocationObstacle = 'locationDenied' | 'locationOff';

export interface LocationAccess {
  /** Whether asking is of no use, because the user has refused for good. */
  isBlocked(): Promise<boolean>;
  request(): Promise<'granted' | LocationObstacle>;
  /** Asks the system only if it would ask the user, and `explain` has resolved to true. */
  requestBackground(explain: () => Promise<boolean>): Promise<void>;
  openSettings(): Promise<void>;
}

type Prompt = { topic: LocationObstacle | 'background'; answer(goOn: boolean): void };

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
