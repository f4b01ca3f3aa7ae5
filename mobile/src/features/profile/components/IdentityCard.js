import { t } from '@event-sales/core/language';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, IconButton, Text } from '../../../components';
import { colors, inline } from '../../../theme';

const IdentityCard = ({ profile, onEdit }) => (
  <Card style={styles.card}>
    <Avatar name={profile.displayName} photoPath={profile.photoPath} size={64} />
    <View style={styles.words}>
      <Text variant="heading" numberOfLines={2}>
        {profile.displayName}
      </Text>
      <Text variant="detail" tone="muted" numberOfLines={2}>
        {profile.email}
      </Text>
    </View>
    <IconButton kind="raised" icon="pencil" label={t('Edit profile')} onPress={onEdit} />
  </Card>
);

const styles = StyleSheet.create({
  card: { ...inline, backgroundColor: colors.raised },
  words: { flex: 1 },
});

export default IdentityCard;
