import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Layer, type LayerProps } from './layer';

export function SheetLayer({ children, ...layer }: LayerProps) {
  return (
    <Layer {...layer}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </Layer>
  );
}
