import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredImage } from '../../../components';
import { coverGradients, radius } from '../../../theme';
import Gradient from './Gradient';

const gradientOf = (id, status) =>
  status === 'draft'
    ? coverGradients.draft
    : coverGradients.bright[parseInt(id.slice(-4), 16) % coverGradients.bright.length];

/** An event's square picture. Without an image, it keeps the same gradient wherever it shows. */
const EventCover = ({ id, status, path, size }) => {
  const [from, to] = gradientOf(id, status);
  return (
    <View aria-hidden style={[styles.cover, { width: size, height: size }]}>
      <Gradient from={from} to={to} size={size} />
      {path && <StoredImage key={path} path={path} thumbnail style={StyleSheet.absoluteFill} />}
    </View>
  );
};

const styles = StyleSheet.create({
  cover: { overflow: 'hidden', borderRadius: radius.sm },
});

export default memo(EventCover);
