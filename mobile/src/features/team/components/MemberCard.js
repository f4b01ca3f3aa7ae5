import { t, worded } from '@event-sales/core/language';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Avatar, Card, Icon, Pill, Row, Text, useIsOpenBeside } from '../../../components';
import { inline, space } from '../../../theme';
import { joined } from '../../../utils/lists';
import { markOf, nameOf } from '../../../utils/people';
import { describeBalance } from '../../settlement';
import { roleOf, standingOf, useManager } from '../members';
import Figures from './Figures';

const CANCEL_OUT = worded({ tone: 'muted', sentence: () => t('Their open balances cancel out') });

export const BalanceLine = ({ tone, sentence }) => (
  <View style={styles.balance}>
    <Icon name="hand-coin" size={16} tone={tone} />
    <Text variant="label" tone={tone} style={styles.words}>
      {sentence}
    </Text>
  </View>
);

export const MemberSummary = ({ member, withRole, withMark = true }) => {
  const zone = useManager(member.organizationId)?.timezone ?? 'UTC';
  return (
    <>
      <Row
        left={<Avatar name={nameOf(member)} photoPath={member.photoPath} />}
        title={nameOf(member)}
        subtitle={joined(withRole && roleOf(member).label, withMark && markOf(member, zone))}
        right={<Pill {...standingOf(member)} />}
      />
      <Figures of={member} currency={member} />
      {member.openBalances > 0 && (
        <BalanceLine {...(member.balanceCents ? describeBalance(member, member) : CANCEL_OUT)} />
      )}
    </>
  );
};

const MemberCard = ({ member, isNamesake }) => {
  const navigation = useNavigation();
  const isOpen = useIsOpenBeside('membershipId', member.id);
  return (
    <Card
      stripe={standingOf(member).tone}
      current={isOpen}
      style={styles.card}
      onPress={() => navigation.navigate('Member', { membershipId: member.id })}
    >
      <MemberSummary withRole withMark={isNamesake} member={member} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingTop: space.xs },
  balance: { ...inline, flexShrink: 1, gap: space.sm },
  words: { flexShrink: 1 },
});

export default MemberCard;
