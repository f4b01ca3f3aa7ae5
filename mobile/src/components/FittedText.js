import { useWindowDimensions } from 'react-native';

import { typeScale } from '../theme';
import Text from './Text';

// A bold digit's width and a separator's, as shares of the font size.
const DIGIT = 0.62;
const SEPARATOR = 0.32;

const widthInEms = (text) =>
  [...text].reduce((sum, sign) => sum + ('.,'.includes(sign) ? SEPARATOR : DIGIT), 0);

/** A figure that shrinks to stay within `width`, since one that wraps or is cut misleads. */
const FittedText = ({ variant, width, children, ...props }) => {
  const { fontScale } = useWindowDimensions();
  const wanted = typeScale[variant].fontSize * Math.min(fontScale, 2);
  const fontSize = Math.max(12, Math.min(wanted, Math.floor(width / widthInEms(children))));
  return (
    <Text
      variant={variant}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.22) }}
      {...props}
    >
      {children}
    </Text>
  );
};

export default FittedText;
