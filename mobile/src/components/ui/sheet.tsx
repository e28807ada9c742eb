import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Dialog } from './dialog';
import { IconButton } from './icon-button';
import { Inline } from './layout';
import { RisingSheet } from './rising-sheet';
import { Text } from './text';
import { useWideScreen } from './use-wide-screen';

export { PLAIN_SHEET, SheetBackground, SheetHandle } from './rising-sheet';

type Props = {
  title: string;
  onClose(): void;
  /** Asked before closing. While it is set, a swipe does not close the sheet. */
  mayClose?(): Promise<boolean>;
  /** The main action. It stays in view, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

/** Render it to open it: `{open && <Sheet …/>}`. A bottom sheet on phones, a dialog on wide screens. */
export function Sheet({ title, onClose: close, mayClose, ...content }: Props) {
  const { t } = useTranslation();
  const wide = useWideScreen();
  // An alert or a notification can open another screen. The sheet comes back with its own.
  if (!useIsFocused()) return null;

  const onClose = mayClose ? async () => (await mayClose()) && close() : close;
  const head = (
    <Inline style={styles.head}>
      <Text variant="heading" role="heading" aria-level={2} numberOfLines={3} grow>
        {title}
      </Text>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </Inline>
  );
  const parts = { label: title, onClose, head, ...content };
  return wide ? <Dialog {...parts} /> : <RisingSheet {...parts} firm={!!mayClose} />;
}

const styles = StyleSheet.create({ head: { marginRight: -space.sm, paddingBottom: space.xs } });
