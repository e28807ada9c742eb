import { feelWarning } from '../../../lib/haptics';
import { showError } from '../../ui';

/** Shows a refused step, as buttons do by themselves. For presses on the map, drags and keys. */
export function attempt(step: () => unknown) {
  try {
    step();
  } catch (error) {
    feelWarning();
    showError(error);
  }
}
