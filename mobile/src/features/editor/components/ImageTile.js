import { t } from '@event-sales/core/language';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { StoredImage, IconButton } from '../../../components';
import { colors, inline, outline, radius } from '../../../theme';

export const TILE_WIDTH = 108;

/** One of `count` images, at `place` from 1. `onMove` gets -1 or 1. */
const ImageTile = ({ image: { path, uri }, place, count, onMove, onRemove }) => (
  <View style={styles.tile}>
    <View style={styles.picture}>
      {path ? (
        <StoredImage
          path={path}
          thumbnail
          label={t('Image {place}', { place })}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Image
          source={{ uri }}
          accessibilityLabel={t('Image {place}', { place })}
          style={StyleSheet.absoluteFill}
        />
      )}
      <IconButton
        icon="close"
        label={t('Remove image {place}', { place })}
        style={styles.remove}
        onPress={onRemove}
      />
    </View>
    {count > 1 && (
      <View style={styles.moves}>
        <IconButton
          icon="chevron-left"
          label={t('Move image {place} earlier', { place })}
          disabled={place === 1}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('Move image {place} later', { place })}
          disabled={place === count}
          onPress={() => onMove(1)}
        />
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  tile: {
    ...outline,
    width: TILE_WIDTH,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  picture: { aspectRatio: 1 },
  remove: { position: 'absolute', top: 0, right: 0, backgroundColor: colors.scrim },
  moves: { ...inline, justifyContent: 'space-between', gap: 0 },
});

export default ImageTile;
