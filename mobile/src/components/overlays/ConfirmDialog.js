import { t } from '@event-sales/core/language';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { navigationRef } from '../../services/navigation';
import { answerDialog, settleDialog } from '../../services/overlays';
import { centered, colors, outline, radius, space } from '../../theme';
import Button from '../Button';
import Text from '../Text';
import Overlay from './Overlay';

const decline = () => answerDialog(false);
const currentScreen = () => navigationRef.isReady() && navigationRef.getCurrentRoute()?.key;

/** A question belongs to the screen that asked it, and goes when that does, as at a session's end. */
const declineOnLeaving = () => {
  const asker = currentScreen();
  return navigationRef.addListener('state', () => currentScreen() !== asker && decline());
};

const ConfirmDialog = ({ visible, title, message, action, cancel = t('Cancel'), danger }) => {
  useEffect(declineOnLeaving, []);
  return (
    <Overlay visible={visible} label={title} onRequestClose={decline} onClosed={settleDialog}>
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
              <Button kind="secondary" label={cancel} onPress={decline} style={styles.button} />
              <Button
                kind={danger ? 'danger' : 'primary'}
                label={action}
                onPress={() => answerDialog(true)}
                style={styles.button}
              />
            </View>
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
};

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
