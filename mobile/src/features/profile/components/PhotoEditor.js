import { t } from '@event-sales/core/language';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { attempt, Avatar, Icon, OnlineButton, Text, toast, Touchable } from '../../../components';
import { pickPhoto } from '../../../services/photos';
import { useOffline } from '../../../sync';
import { centered, colors, radius, space } from '../../../theme';
import { useRemovePhotoMutation, useSetPhotoMutation } from '../identityApi';

/** The avatar as a button that changes the photo. A new photo is saved at once. */
const PhotoEditor = ({ name, photoPath }) => {
  const [save, { isLoading: saving }] = useSetPhotoMutation();
  const [remove] = useRemovePhotoMutation();

  const choose = async () => {
    const uri = await pickPhoto().catch(({ denied }) =>
      toast(
        denied
          ? t('Allow photo access to add a photo')
          : t('This photo cannot be read. Choose another one.'),
        'error',
      ),
    );
    if (uri) await attempt(save({ data: uri.split(',')[1] }).unwrap(), t('Photo saved'));
  };

  return (
    <View style={styles.editor}>
      <Touchable
        label={photoPath ? t('Change photo') : t('Add a photo')}
        disabled={useOffline() || saving}
        onPress={() => {
          // Not handed to the button, which would wait for ever on a picker that reports no cancel.
          choose();
        }}
      >
        <Avatar name={name} photoPath={photoPath} size={104} />
        <View aria-hidden style={styles.badge}>
          {saving ? (
            <ActivityIndicator color={colors.onAccent} />
          ) : (
            <Icon name="camera" size={18} tone="onAccent" />
          )}
        </View>
      </Touchable>
      <Text variant="caption" tone="muted" align="center">
        {t('A photo is optional. Only those who see your name see it.')}
      </Text>
      {!!photoPath && (
        <OnlineButton
          compact
          kind="quiet"
          label={t('Remove photo')}
          run={() => remove().unwrap()}
          done={t('Photo removed')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  editor: { alignItems: 'center', gap: space.sm, paddingTop: space.sm },
  badge: {
    ...centered,
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 38,
    height: 38,
    borderWidth: 3,
    borderColor: colors.page,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});

export default PhotoEditor;
