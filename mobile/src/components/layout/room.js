import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { space } from '../../theme';

export const Room = createContext(null);

/** The width of the pane or column that holds a part, margins included. On a phone, the window's. */
export const useRoom = () => {
  const { width } = useWindowDimensions();
  return useContext(Room) ?? width;
};

/** Keeps scrolling content within `widest` by its `margins`, so that the whole pane still scrolls. */
export const useCentered = (widest) => {
  const room = useRoom();
  const width = Math.min(room, widest);
  return { width, margins: { paddingHorizontal: space.lg + Math.floor((room - width) / 2) } };
};
