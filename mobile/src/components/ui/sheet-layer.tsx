import type { LayerProps } from './layer';
import { useBackKey } from './use-back-key';

/** On a phone the sheet stays in the app's window, where it hears of the keyboard. Android's Back closes it. */
export function SheetLayer({ onClose, children }: LayerProps) {
  useBackKey(onClose);
  return children;
}
