import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type {
  BottomSheetBackdropProps,
  BottomSheetBackgroundProps,
  BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { sum } from 'es-toolkit';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, size, space, themedStyles } from '../../theme';
import type { DialogProps } from './dialog';
import { Column } from './layout';
import { SheetLayer } from './sheet-layer';
import { InSheetContext } from './text-box';
import { useKeyboardDismissed } from './use-keyboard-dismissed';

export const PLAIN_SHEET = {
  // Left alone, the library presents the whole sheet to screen readers as one slider.
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  // Its room for over-dragging lets a browser scroll the sheet off its place when a control takes the focus.
  overDragResistanceFactor: 0,
};

const HANDLE_HEIGHT = space.xs + 2 * space.sm;

/** A `firm` sheet stays when it is swiped or the screen behind it is pressed. */
export function RisingSheet({
  label,
  onClose,
  firm,
  head,
  footer,
  children,
}: DialogProps & { firm: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  const { snapPoints, measure } = useHeightOfParts();
  const { scrollerRef, contentRef } = useFocusedFieldInView();
  useKeyboardDismissed();
  useEffect(() => sheet.current?.present(), []);

  return (
    <SheetLayer label={label} onClose={onClose}>
      <BottomSheetModal
        ref={sheet}
        {...PLAIN_SHEET}
        enableDynamicSizing={false}
        snapPoints={snapPoints}
        topInset={insets.top + space.gutter}
        // The sheet also reports its dismissal after it was unmounted, when another may be open already.
        onDismiss={() => sheet.current && onClose()}
        keyboardBlurBehavior="restore"
        enablePanDownToClose={!firm}
        stackBehavior="push"
        backdropComponent={firm ? FirmBackdrop : Backdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={styles.parts}>
          <InSheetContext value>
            <View onLayout={measure('head')} style={styles.head}>
              {head}
            </View>
            <BottomSheetScrollView ref={scrollerRef} keyboardShouldPersistTaps="handled">
              <View ref={contentRef} onLayout={measure('content')} style={styles.content}>
                {children}
              </View>
            </BottomSheetScrollView>
            <View onLayout={measure('foot')} style={[styles.foot, { paddingBottom: insets.bottom }]}>
              {!!footer && (
                <Column gap="sm" style={styles.footer}>
                  {footer}
                </Column>
              )}
            </View>
          </InSheetContext>
        </View>
      </BottomSheetModal>
    </SheetLayer>
  );
}

/** The library's own sizing counts only what scrolls, and its own footer would lie over the last field. */
function useHeightOfParts() {
  const [heights, setHeights] = useState({ handle: HANDLE_HEIGHT, head: 0, content: 0, foot: 0 });
  const total = sum(Object.values(heights));
  const measure =
    (part: keyof typeof heights) =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setHeights((others) => ({ ...others, [part]: layout.height }));
  return { snapPoints: useMemo(() => [Math.ceil(total)], [total]), measure };
}

/** A tall sheet shrinks to fit above the keyboard, which can leave the pressed field below its edge. */
function useFocusedFieldInView() {
  const scrollerRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollerRef.current?.scrollTo({ y: Math.max(0, top - size.control) }),
      );
    });
    return () => shown.remove();
  }, []);
  return { scrollerRef, contentRef };
}

const FirmBackdrop = (props: BottomSheetBackdropProps) => <Backdrop {...props} pressBehavior="none" />;

/** Screen readers and keyboards have the Close button. */
function Backdrop({ style, ...props }: BottomSheetBackdropProps & { pressBehavior?: 'none' }) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, useStyles().scrim]}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles((color) => ({
  scrim: { backgroundColor: color.scrim },
  parts: { flex: 1 },
  // The library's scroll view does not clip, so the head and the foot cover what leaves it.
  head: { zIndex: 1, paddingHorizontal: space.gutter, backgroundColor: color.card },
  foot: { backgroundColor: color.card },
  content: { gap: space.gutter, padding: space.gutter, paddingTop: space.xs },
  footer: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: color.divider,
  },
  background: {
    pointerEvents: 'none',
    backgroundColor: color.card,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: size.rowBadge,
    height: space.xs,
    marginVertical: space.sm,
    borderRadius: corner.round,
    backgroundColor: color.divider,
  },
}));
