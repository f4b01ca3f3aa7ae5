import { guestsLeft, salesAreOver } from '@event-sales/core/availability';
import { t } from '@event-sales/core/language';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, useSheet } from '../../../components';
import { useOffline } from '../../../sync';
import { centered, channelLooks, radius, space, tint } from '../../../theme';
import { whyNoMore } from '../../tickets';
import LinkSheet from './LinkSheet';

const Action = ({ channel, icon = channelLooks[channel].icon, label, ...press }) => (
  <Touchable
    label={label}
    style={[
      styles.action,
      { backgroundColor: tint(channel, 0.1), borderColor: tint(channel, 0.3) },
    ]}
    {...press}
  >
    <Icon name={icon} size={30} tone={channel} />
    <Text variant="label" align="center">
      {label}
    </Text>
  </Touchable>
);

/** A seller's three ways to sell, each in its channel's colour. */
const SellerActions = ({ event }) => {
  const navigation = useNavigation();
  const offline = useOffline();
  const link = useSheet();
  if (salesAreOver(event)) return null;

  const reason = whyNoMore(event);
  const generates = (params, isUsedUp) => ({
    disabled: offline || !!isUsedUp || !!reason || event.status !== 'on_sale',
    onPress: () => navigation.navigate('GenerateTicket', { eventId: event.id, ...params }),
  });
  return (
    <>
      <View style={styles.actions}>
        <Action
          channel="link"
          icon="qrcode"
          label={t('Show my link')}
          onPress={() => link.open()}
        />
        <Action channel="generated" label={t('Generate ticket')} {...generates()} />
        <Action
          channel="guest"
          label={t('Add a guest')}
          {...generates({ kind: 'invitation' }, guestsLeft(event) === 0)}
        />
      </View>
      {reason && (
        <Text variant="detail" tone="muted" align="center">
          {reason}
        </Text>
      )}
      <LinkSheet event={event} {...link.props} />
    </>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: {
    ...centered,
    flex: 1,
    gap: space.sm,
    minHeight: 92,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
  },
});

export default SellerActions;
