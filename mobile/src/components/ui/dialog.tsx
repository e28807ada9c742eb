import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { corner, floatingShadow, size, space, themedStyles } from '../../theme';

type Props = {
  label: string;
  onClose(): void;
  children: ReactNode; /** Lies above the dialog and its scrim. */
  overlay?: ReactNode;
};

/** React Native's modal, unlike Paper's, keeps the keyboard's focus inside and closes on Escape. */
export function Dialog({ label, onClose, children, overlay }: Props) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      {overlay}
    </Modal>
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
  content: { padding: space.section, gap: space.gutter },
}));
