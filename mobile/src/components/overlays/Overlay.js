import { useEffect, useId, useLayoutEffect, useRef } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';

import { sharedValue } from '../../utils/sharedValue';
import { useLatest } from '../../utils/useLatest';

// iOS never reports the dismissal of a window that it did not present.
const LONGEST_DISMISSAL_MS = 1000;

/** Every open overlay, oldest first. The oldest owns the one native window. */
const open = sharedValue([]);

const isOpen = (id) => open.get().some((overlay) => overlay.id === id);
const remove = (id) => open.set(open.get().filter((overlay) => overlay.id !== id));
const publish = (overlay) =>
  open.set(
    isOpen(overlay.id)
      ? open.get().map((other) => (other.id === overlay.id ? overlay : other))
      : [...open.get(), overlay],
  );

const Layers = ({ hosting, children }) => {
  const [, ...guests] = open.use();
  const layers = [{ id: 'host', children }, ...(hosting ? guests : [])];
  // Were a layer flattened away, a zIndex inside it would rise over the later ones.
  return layers.map((layer) => (
    <View
      key={layer.id}
      collapsable={false}
      aria-hidden={layer !== layers.at(-1)}
      style={StyleSheet.absoluteFill}
    >
      {layer.children}
    </View>
  ));
};

/**
 * Covers the app. iOS presents nothing while a window is on its way out, so there is one window at
 * a time: a later overlay is drawn inside it if it is `hosting`, and otherwise waits its turn.
 * `onClosed` runs once a picker or share sheet can be presented.
 */
const Overlay = ({ visible, label, hosting, onRequestClose, onClosed, children }) => {
  const id = useId();
  const ownsWindow = open.use(([oldest]) => oldest?.id === id);
  const presented = useRef(false);

  const leave = useLatest(() => {
    if (visible || !isOpen(id)) return;
    presented.current = false;
    remove(id);
    onClosed?.();
  });

  useLayoutEffect(() => {
    if (!visible) return;
    presented.current = ownsWindow;
    publish({ id, children, onRequestClose });
  });
  useEffect(() => {
    // A layer does not take the focus as a window does, so the keyboard would stay over it.
    if (visible) return void Keyboard.dismiss();
    if (Platform.OS !== 'ios' || !presented.current) return void leave();
    const timer = setTimeout(leave, LONGEST_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [visible, leave]);
  useEffect(() => () => remove(id), [id]);

  return (
    ownsWindow && (
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        visible={visible}
        aria-label={label}
        onDismiss={leave}
        onRequestClose={() => (hosting ? open.get().at(-1).onRequestClose() : onRequestClose())}
      >
        <Layers hosting={hosting}>{children}</Layers>
      </Modal>
    )
  );
};

export default Overlay;
