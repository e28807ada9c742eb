import type { SignedIn } from '@bringsel/core';

export type Step = 'signIn' | 'signUp' | 'code' | 'forgot';

export type StepProps = {
  /** The typed address travels from step to step. */
  email: string;
  goTo(step: Step, email: string): void;
  onSignedIn(signedIn: SignedIn): Promise<void>;
};
