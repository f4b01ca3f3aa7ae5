import { limits } from '@event-sales/core/limits';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Linking, StyleSheet, View } from 'react-native';

import { Button, EventImage, Field, Icon, IconButton, Touchable } from '../../../components';
import { pickPhoto } from '../../../services/photos';
import { centered, colors, outline, radius, space } from '../../../theme';

const DENIED = 'Allow photo access to add images';
const UNREADABLE = 'That file cannot be read as a picture. Choose another';

/** Its value lists stored images as `{ path }` and newly picked ones as `{ uri }`. */
const ImagesField = ({ form }) => {
  const { value: images, onChange } = useController({
    control: form.control,
    name: 'images',
  }).field;
  const [problem, setProblem] = useState(null);

  const add = async () => {
    setProblem(null);
    try {
      const uri = await pickPhoto();
      if (uri) onChange([...form.getValues('images'), { uri }].slice(0, limits.eventImages));
    } catch (error) {
      setProblem(error.denied ? DENIED : UNREADABLE);
    }
  };

  return (
    <Field
      label="Images"
      hint={`Up to ${limits.eventImages}. The first is the cover.`}
      error={problem}
    >
      <View style={styles.tiles}>
        {images.map(({ path, uri }, index) => (
          <View key={path ?? index} style={styles.tile}>
            {path ? (
              <EventImage
                path={path}
                label={`Image ${index + 1}`}
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <Image
                source={{ uri }}
                accessibilityLabel={`Image ${index + 1}`}
                style={StyleSheet.absoluteFill}
              />
            )}
            <IconButton
              icon="close"
              label={`Remove image ${index + 1}`}
              style={styles.remove}
              onPress={() => onChange(images.filter((_image, other) => other !== index))}
            />
          </View>
        ))}
        {images.length < limits.eventImages && (
          <Touchable label="Add image" style={styles.tile} onPress={add}>
            <Icon name="image-plus" tone="accent" size={28} />
          </Touchable>
        )}
      </View>
      {problem === DENIED && (
        <Button
          label="Open Settings"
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
  tile: {
    ...centered,
    ...outline,
    width: 108,
    height: 108,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  remove: { position: 'absolute', top: 0, right: 0, backgroundColor: colors.scrim },
});

export default ImagesField;
