import type { ReactElement } from 'react';

/** Phones hide covered screens by themselves. */
export const coveredScreenLayout = ({ children }: { children: ReactElement }) => children;

export const STACK_PRESENTATION = 'card';
