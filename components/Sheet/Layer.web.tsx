import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import type { Props } from './Layer';

/** In a browser the modal holds the keyboard's focus, returns it afterwards and answers Escape. */
export function Layer({ title, onClose, children }: Props): ReactElement {
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
