import { useBackKey } from '../../ui/use-back-key';
import type { ShortcutHandlers } from './shortcuts';

/** The one key that a phone has. */
export function useShortcuts({ back }: ShortcutHandlers) {
  useBackKey(() => back?.(), !!back);
}
