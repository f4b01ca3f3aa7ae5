import { t, worded } from '@event-sales/core/language';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { openInTab } from '../services/navigation';
import { confirm } from '../services/overlays';
import { usePane } from '../services/panes';
import { useLateWrites } from '../sync';
import { inline, space, tint } from '../theme';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';

const LOOKS = {
  unanswered: worded({
    tone: 'warning',
    icon: 'progress-clock',
    title: () => t('Not confirmed yet. The app keeps trying.'),
  }),
  done: worded({
    tone: 'good',
    icon: 'check-circle',
    title: () => t('This went through after all.'),
  }),
  refused: worded({
    tone: 'error',
    icon: 'alert-circle',
    title: () => t('This was refused when sent again.'),
  }),
};

const STOP_TRYING = worded({
  title: () => t('Stop trying?'),
  message: () => t('It may have gone through already. Check before you do it again.'),
  action: () => t('Stop trying'),
  cancel: () => t('Keep trying'),
  danger: true,
});

/** Tells what became of a write whose reply was lost, on any screen, until the person closes it. */
const LateWriteNotice = () => {
  const writes = useLateWrites();
  const write = writes.find(({ status }) => status !== 'unanswered') ?? writes[0];
  const isToldBeside = !!usePane().beside?.name;
  if (!useIsFocused() || isToldBeside || !write) return null;

  const { status, subject, message, place, forget } = write;
  const { tone, icon, title } = LOOKS[status];
  const close = async () => (status !== 'unanswered' || (await confirm(STOP_TRYING))) && forget();
  const view = () => {
    forget();
    openInTab(...place);
  };
  return (
    <View style={[styles.notice, { backgroundColor: tint(tone, 0.1) }]}>
      <Icon name={icon} size={20} tone={tone} />
      <View accessible role="status" aria-live="polite" style={styles.words}>
        <Text variant="label">{subject}</Text>
        <Text variant="caption" tone="muted">
          {title}
        </Text>
        {!!message && (
          <Text variant="caption" tone="muted">
            {message}
          </Text>
        )}
      </View>
      {status === 'done' && place && (
        <Button compact kind="quiet" label={t('View')} onPress={view} />
      )}
      <IconButton icon="close" label={t('Dismiss')} onPress={close} />
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    ...inline,
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});

export default LateWriteNotice;
