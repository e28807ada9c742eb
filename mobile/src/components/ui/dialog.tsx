import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { corner, floatingShadow, size, space, themedStyles } from '../../theme';
import { Layer, type LayerProps } from './layer';
import { Column } from './layout';
import { useKeyboardDismissed } from './use-keyboard-dismissed';

/** `head` and `footer` stay in view while the content scrolls. */
export type DialogProps = LayerProps & { head?: ReactNode; footer?: ReactNode };

export function Dialog({ label, onClose, head, footer, children }: DialogProps) {
  const styles = useStyles();
  useKeyboardDismissed();
  return (
    <Layer label={label} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={styles.dialog}>
          {!!head && <View style={styles.head}>{head}</View>}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !!head && styles.underHead]}
          >
            {children}
          </ScrollView>
          {!!footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const useStyles = themedStyles((color) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    backgroundColor: color.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: size.dialog,
    maxHeight: '90%',
    borderRadius: corner.sheet,
    borderWidth: 1,
    borderColor: color.divider,
    backgroundColor: color.card,
    overflow: 'hidden',
    ...floatingShadow,
  },
  head: { paddingTop: space.gutter, paddingHorizontal: space.section },
  content: { padding: space.section, gap: space.gutter },
  underHead: { paddingTop: space.xs },
  footer: {
    paddingHorizontal: space.section,
    paddingVertical: space.gutter,
    borderTopWidth: 1,
    borderColor: color.divider,
  },
}));
