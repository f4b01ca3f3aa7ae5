import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, FittedText, LiveMark, Text } from '../../../components';
import { inline, size, space } from '../../../theme';
import { describeBalance } from '../wording';
import Working from './Working';

const MARGINS = 2 * (space.lg + space.xl);

const BalanceHero = ({ event, balance, isOwn, isLive }) => {
  const { width } = useWindowDimensions();
  const { tone, title, amount, sentence } = describeBalance(balance, event, isOwn);
  return (
    <Card hero>
      <View>
        <View style={styles.top}>
          <Text aria-hidden variant="label" tone={tone} style={styles.title}>
            {title}
          </Text>
          <LiveMark isLive={isLive} />
        </View>
        <View accessible role="group" aria-label={sentence}>
          <FittedText variant="hero" width={Math.min(width, size.column) - MARGINS}>
            {amount}
          </FittedText>
        </View>
      </View>
      <Working balance={balance} money={event} />
    </Card>
  );
};

const styles = StyleSheet.create({
  top: { ...inline, gap: space.sm },
  title: { flex: 1 },
});

export default BalanceHero;
