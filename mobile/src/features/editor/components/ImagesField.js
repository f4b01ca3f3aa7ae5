import { t, worded } from '@event-sales/core/language';
import { limits } from '@event-sales/core/limits';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Linking, StyleSheet, View } from 'react-native';

import { Button, Field, Icon, Touchable } from '../../../components';
import { pickPhoto } from '../../../services/photos';
import { centered, colors, outline, radius, space } from '../../../theme';
import { moved } from '../../../utils/lists';
import ImageTile, { TILE_WIDTH } from './ImageTile';

const PROBLEMS = worded({
  denied: () => t('Allow photo access to add images'),
  unreadable: () => t('That file cannot be read as a picture. Choose another'),
});

/** Its value lists stored images as `{ path }` and newly picked ones as `{ key, uri }`. */
const ImagesField = ({ form }) => {
  const { field, fieldState } = useController({ control: form.control, name: 'images' });
  const { value: images, onChange } = field;
  const [problem, setProblem] = useState(null);

  const add = async () => {
    setProblem(null);
    try {
      const uri = await pickPhoto();
      if (uri)
        onChange(
          [...form.getValues('images'), { key: nanoid(), uri }].slice(0, limits.eventImages),
        );
    } catch (error) {
      setProblem(error.denied ? 'denied' : 'unreadable');
    }
  };

  return (
    <Field
      label={t('Images')}
      hint={t('Up to {most}. The first is the cover.', { most: limits.eventImages })}
      error={PROBLEMS[problem] ?? fieldState.error?.message}
    >
      <View style={styles.tiles}>
        {images.map((image, index) => (
          <ImageTile
            key={image.path ?? image.key}
            image={image}
            place={index + 1}
            count={images.length}
            onMove={(step) => onChange(moved(images, index, step))}
            onRemove={() => onChange(images.filter((other) => other !== image))}
          />
        ))}
        {images.length < limits.eventImages && (
          <Touchable label={t('Add image')} style={styles.add} onPress={add}>
            <Icon name="image-plus" tone="accent" size={28} />
          </Touchable>
        )}
      </View>
      {problem === 'denied' && (
        <Button
          label={t('Open Settings')}
          kind="secondary"
          compact
          onPress={() => Linking.openSettings()}
        />
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  add: {
    ...centered,
    ...outline,
    width: TILE_WIDTH,
    height: TILE_WIDTH,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
});

export default ImagesField;
