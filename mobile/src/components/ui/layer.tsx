import { createContext, useState, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { ToastHost } from './toast';

export type LayerProps = { label: string; onClose(): unknown; children: ReactNode };

/** An Android modal keeps Back to itself, so the sheets that are open in it leave their way to close here. */
export const OpenSheetsContext = createContext(new Set<() => unknown>());

/** Covers the window and every earlier layer. It keeps the focus inside, and closes on Escape and Android's Back. */
export function Layer({ label, onClose, children }: LayerProps) {
  const [openSheets] = useState(() => new Set<() => unknown>());
  const closeTopmost = () => ([...openSheets].at(-1) ?? onClose)();

  // iOS refuses a modal while another is open or closing, and leaves one stuck if it closes with one above it.
  if (Platform.OS === 'ios')
    return (
      <Portal>
        <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </Portal>
    );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={closeTopmost}
    >
      <OpenSheetsContext value={openSheets}>{children}</OpenSheetsContext>
      <ToastHost />
    </Modal>
  );
}
