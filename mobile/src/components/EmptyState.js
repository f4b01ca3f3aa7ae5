import { StyleSheet, View } from 'react-native';

import { centered, radius, space, tint } from '../theme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

const EmptyState = ({ icon, tone = 'accent', title, message, action }) => (
  <View style={styles.state}>
    <View style={[styles.disc, { backgroundColor: tint(tone, 0.1), borderColor: tint(tone, 0.3) }]}>
      <Icon name={icon} size={34} tone={tone} />
    </View>
    <Text variant="heading" align="center">
      {title}
    </Text>
    {!!message && (
      <Text variant="detail" tone="muted" align="center">
        {message}
      </Text>
    )}
    {action && <Button style={styles.action} {...action} />}
  </View>
);

const styles = StyleSheet.create({
  state: { ...centered, gap: space.sm, paddingHorizontal: space.xxl, paddingVertical: space.xxxl },
  disc: {
    ...centered,
    width: 76,
    height: 76,
    marginBottom: space.sm,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  action: { marginTop: space.md },
});

export default EmptyState;
