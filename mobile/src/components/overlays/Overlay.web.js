import { Modal } from 'react-native';

/** A page stacks any number of these, each with its own focus trap. */
const Overlay = ({ visible, label, onRequestClose, onClosed, children }) => (
  <Modal
    transparent
    visible={visible}
    aria-label={label}
    onRequestClose={onRequestClose}
    onDismiss={onClosed}
  >
    {children}
  </Modal>
);

export default Overlay;
