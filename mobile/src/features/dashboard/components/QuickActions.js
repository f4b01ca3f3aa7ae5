import { t, worded } from '@event-sales/core/language';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { Icon, Text, Touchable, useRoom } from '../../../components';
import { useOffline } from '../../../sync';
import { centered, colors, outline, radius, size, space } from '../../../theme';
import { withLanguage } from '../../../utils/language';

// With less room, each button is as wide as its label needs, so that all stay on one line.
const ROOM_FOR_EQUALS = 384;

/** What a manager does every day. Each opens a sheet, or a screen that takes the `eventId`. */
const ACTIONS = [
  worded({
    label: () => t('Generate'),
    icon: 'ticket-confirmation',
    screen: 'GenerateTicket',
    sells: true,
  }),
  worded({ label: () => t('Tickets'), icon: 'format-list-bulleted', screen: 'Tickets' }),
  worded({ label: () => t('Door'), icon: 'qrcode-scan', screen: 'Door' }),
  worded({ label: () => t('Team'), icon: 'account-group', screen: 'EventTeam' }),
  worded({
    label: () => t('Settle up'),
    icon: 'hand-coin',
    screen: 'Settlement',
    afterSales: true,
  }),
  worded({ label: () => t('Share'), icon: 'share-variant', sheet: 'share' }),
];

const QuickActions = ({ eventId, status, isOver, soldOut, onSheet }) => {
  const navigation = useNavigation();
  const offline = useOffline();
  const { fontScale } = useWindowDimensions();
  const flexBasis = useRoom() >= ROOM_FOR_EQUALS * fontScale ? 0 : 'auto';
  const isOffered = ({ sells, afterSales }) =>
    sells ? status === 'on_sale' : !afterSales || isOver;
  return (
    <View style={styles.actions}>
      {ACTIONS.filter(isOffered).map((action) => (
        <Touchable
          key={action.icon}
          label={action.label}
          disabled={!!action.sells && (offline || soldOut)}
          onPress={() =>
            action.sheet ? onSheet(action.sheet) : navigation.navigate(action.screen, { eventId })
          }
          style={[styles.action, { flexBasis }]}
        >
          <Icon name={action.icon} size={20} tone="accent" />
          <Text variant="badge">{action.label}</Text>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: {
    ...centered,
    ...outline,
    flexGrow: 1,
    minWidth: size.target,
    minHeight: size.target,
    padding: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
});

export default memo(withLanguage(QuickActions));
