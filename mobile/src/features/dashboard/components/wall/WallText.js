import { useWindowDimensions } from 'react-native';

import { Text } from '../../../../components';

/** A wall is read from afar and never scrolls, so all of it is measured in a `unit` of its window. */
export const useWall = () => {
  const { width, height } = useWindowDimensions();
  const isUpright = height > width;
  const unit = isUpright ? Math.min(width / 48, height / 100) : Math.min(width / 100, height / 58);
  return { unit, isUpright };
};

export const WallText = ({ units, ...props }) => {
  const fontSize = Math.max(12, Math.round(units * useWall().unit));
  const style = { flexShrink: 1, fontSize, lineHeight: Math.round(fontSize * 1.2) };
  return <Text allowFontScaling={false} style={style} {...props} />;
};
