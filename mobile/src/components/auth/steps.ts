export type Step = 'signIn' | 'signUp' | 'code' | 'forgot';

/** The typed address travels from step to step. */
export type StepProps = { email: string; goTo(step: Step, email: string): void };
