import i18next from 'i18next';
import { isStorageFull } from '../describe-error';

export const describeSaveProblem = (problem: unknown) =>
  i18next.t(isStorageFull(problem) ? 'recording.storageFull' : 'recording.saveFailed');
