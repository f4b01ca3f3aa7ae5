import { useNavigation } from '@react-navigation/native';
import { Avatar, Card, Pill, Row } from '../../../components';
import { nameOf, roleOf, standingOf } from '../members';
import Figures from './Figures';

export const MemberIdentity = ({ member, subtitle }) => (
  <Row
    left={<Avatar name={nameOf(member)} />}
    title={nameOf(member)}
    subtitle={subtitle}
    right={<Pill {...standingOf(member)} />}
  />
);

const MemberCard = ({ member }) => {
  const navigation = useNavigation();
  return (
    <Card
      stripe={standingOf(member).tone}
      onPress={() => navigation.navigate('Member', { membershipId: member.id })}
    >
      <MemberIdentity member={member} subtitle={roleOf(member).label} />
      <Figures of={member} currency={member} />
    </Card>
  );
};

export default MemberCard;
