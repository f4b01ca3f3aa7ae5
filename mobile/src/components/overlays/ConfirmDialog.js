import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { centered, colors, outline, radius, space } from '../../theme';
import Button from '../Button';
import Text from '../Text';

const ConfirmDialog = ({ title, message, action, cancel = 'Cancel', danger, answer }) => (
  <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={() => answer(false)}>
    <View style={styles.scrim}>
      <View role="alertdialog" aria-label={title} aria-modal style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          <Text variant="detail" tone="muted">
            {message}
          </Text>
          <View style={styles.buttons}>
            <Button
              kind="secondary"
              label={cancel}
              onPress={() => answer(false)}
              style={styles.button}
            />
            <Button
              kind={danger ? 'danger' : 'primary'}
              label={action}
              onPress={() => answer(true)}
              style={styles.button}
            />
          </View>
        </ScrollView>
      </View>
    </View>
  </Modal>
);

const styles = StyleSheet.create({
  scrim: { ...centered, flex: 1, padding: space.xxl, backgroundColor: colors.scrim },
  dialog: {
    ...outline,
    width: '100%',
    maxWidth: 380,
    maxHeight: '90%',
    borderRadius: radius.lg,
    backgroundColor: colors.sheet,
  },
  content: { gap: space.sm, padding: space.xl },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.md },
  button: { flexGrow: 1, maxWidth: '100%' },
});

export default ConfirmDialog;
