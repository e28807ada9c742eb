import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, size, space, themedStyles } from '../../theme';
import { ConfirmHost } from './confirm';
import { Dialog } from './dialog';
import { IconButton } from './icon-button';
import { Column, Inline } from './layout';
import { Text } from './text';
import { InSheetContext } from './text-box';
import { ToastHost } from './toast';
import { useDismissKey } from './use-dismiss-key';
import { useWideScreen } from './use-wide-screen';

export const PLAIN_SHEET = {
  // Left alone, the library presents the whole sheet to screen readers as one slider.
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  // Its room for over-dragging lets a browser scroll the sheet off its place when a control takes the focus.
  overDragResistanceFactor: 0,
};

type Props = {
  title: string;
  onClose(): void;
  /** Asked before closing. While it is set, a swipe does not close the sheet. */
  mayClose?(): Promise<boolean>;
  children: ReactNode;
};

/** Render it to open it: `{open && <Sheet …/>}`. A bottom sheet on phones, a dialog on wide screens. */
export function Sheet({ title, onClose: close, mayClose, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useWideScreen();
  // An alert or a notification can open another screen. The sheet comes back with its own.
  if (!useIsFocused()) return null;

  const onClose = mayClose ? async () => (await mayClose()) && close() : close;
  const content = (
    <>
      <Inline style={styles.titleRow}>
        <Text variant="heading" role="heading" aria-level={2} grow>
          {title}
        </Text>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </Inline>
      {children}
    </>
  );
  return wide ? (
    <Dialog
      label={title}
      onClose={onClose}
      overlay={
        <>
          <ConfirmHost />
          <ToastHost />
        </>
      }
    >
      {content}
    </Dialog>
  ) : (
    <RisingSheet title={title} onClose={onClose} mayClose={mayClose}>
      {content}
    </RisingSheet>
  );
}

function RisingSheet({ title, onClose, mayClose, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  useEffect(() => {
    // The sheet makes way only for its own fields' keyboard, and would rise behind that of the screen.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    sheet.current?.present();
  }, []);
  useDismissKey(onClose);

  return (
    <BottomSheetModal
      ref={sheet}
      {...PLAIN_SHEET}
      topInset={insets.top + space.gutter}
      // The sheet also reports its dismissal after it was unmounted, when another may be open already.
      onDismiss={() => sheet.current && onClose()}
      keyboardBlurBehavior="restore"
      enablePanDownToClose={!mayClose}
      stackBehavior="push"
      backdropComponent={mayClose ? FirmBackdrop : Backdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { marginBottom: insets.bottom }]}
        >
          <InSheetContext value>{children}</InSheetContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const FirmBackdrop = (props: BottomSheetBackdropProps) => <Backdrop {...props} pressBehavior="none" />;

function Backdrop(props: BottomSheetBackdropProps & { pressBehavior?: 'none' }) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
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
  titleRow: { marginVertical: -space.sm, marginRight: -space.sm },
  content: { padding: space.gutter, paddingTop: space.sm },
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
