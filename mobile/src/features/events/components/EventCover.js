import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { StoredImage } from '../../../components';
import { coverGradients, radius } from '../../../theme';

const gradientOf = (id, status) =>
  status === 'draft'
    ? coverGradients.draft
    : coverGradients.bright[parseInt(id.slice(-4), 16) % coverGradients.bright.length];

/** An event's square picture. Without an image, it keeps the same gradient wherever it shows. */
const EventCover = ({ id, status, path, size }) => {
  const gradientId = useId();
  const [from, to] = gradientOf(id, status);
  return (
    <View aria-hidden style={[styles.cover, { width: size, height: size }]}>
      <Svg width={size} height={size}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={from} />
            <Stop offset="1" stopColor={to} />
          </LinearGradient>
        </Defs>
        <Rect width={size} height={size} fill={`url(#${gradientId})`} />
      </Svg>
      {path && <StoredImage key={path} path={path} thumbnail style={StyleSheet.absoluteFill} />}
    </View>
  );
};

const styles = StyleSheet.create({
  cover: { overflow: 'hidden', borderRadius: radius.sm },
});

export default memo(EventCover);
