import { useSyncExternalStore } from 'react';
import { View } from 'react-native';

// A browser scrolls the focused field into view by itself.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardAwareScrollView } from 'react-native';

const watchViewport = (listener) => {
  const stop = new AbortController();
  for (const change of ['resize', 'scroll']) {
    window.visualViewport.addEventListener(change, listener, { signal: stop.signal });
  }
  return () => stop.abort();
};

// Pinching narrows the view as well, and must move nothing.
const useHidden = (measure) =>
  useSyncExternalStore(watchViewport, () =>
    window.visualViewport.scale > 1 ? 0 : Math.max(0, Math.round(measure(window.visualViewport))),
  );

/** iOS Safari keeps the page's size and lays its keyboard over it, so this pads what is hidden. */
export const KeyboardAvoidingView = ({ style, children }) => {
  const paddingTop = useHidden(({ offsetTop }) => offsetTop);
  const paddingBottom = useHidden(
    ({ offsetTop, height }) => document.documentElement.clientHeight - offsetTop - height,
  );
  return <View style={[style, { paddingTop, paddingBottom }]}>{children}</View>;
};
