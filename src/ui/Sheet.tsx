import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/**
 * A bottom sheet that is open while it is mounted. iOS presents one modal per parent, so a sheet
 * that opens over another one must be its child, not its sibling.
 */
export function Sheet(props: SheetPanelProps): ReactNode {
  return (
    <Modal
      aria-label={props.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={props.onClose}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}
