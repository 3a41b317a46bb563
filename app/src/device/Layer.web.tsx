import type {PropsWithChildren} from 'react';
import {createPortal} from 'react-dom';
import {Modal, StyleSheet, View} from 'react-native';
import type {LayerProps} from './types';

export function LayerHost({children}: PropsWithChildren<{covered: boolean}>) {
  return children;
}

export function AboveLayers({children}: PropsWithChildren) {
  return createPortal(<View style={styles.above}>{children}</View>, document.body);
}

/** A browser's `Modal` holds the focus and closes on Escape. */
export function Layer({label, covered, onClose, children}: LayerProps) {
  return (
    <Modal transparent aria-label={label} aria-hidden={covered} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

// A Modal's z-index is 9999.
const styles = StyleSheet.create({
  above: {position: 'absolute', top: 0, right: 0, left: 0, zIndex: 10_000},
});
