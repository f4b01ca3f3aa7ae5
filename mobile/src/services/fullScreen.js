import { StatusBar } from 'react-native';

/** Gives the app the whole display. Returns how to give it back. */
export const enterFullScreen = () => {
  const entry = StatusBar.pushStackEntry({ hidden: true });
  return () => StatusBar.popStackEntry(entry);
};
