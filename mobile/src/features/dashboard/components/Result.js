import { t } from '@event-sales/core/language';
import { rankSellers, split } from '@event-sales/core/split';
import { StyleSheet } from 'react-native';

import { Card, Row, RowGroup } from '../../../components';
import { channelLooks, space } from '../../../theme';
import { joined } from '../../../utils/lists';
import { describe } from '../../../utils/measures';
import { shownName } from '../../../utils/people';

/** What did best at an event that is over. */
const Result = ({ view: { event, ranking } }) => {
  if (event.sold === 0) return null;
  const { rows } = split(event.channels, 'sold');
  const most = Math.max(...rows.map(({ sold }) => sold));
  const [bestSeller] = rankSellers(ranking?.sellers ?? [], 'sold');
  return (
    <Card style={styles.card}>
      <RowGroup>
        {rows
          .filter(({ sold }) => sold === most)
          .map((row) => (
            <Row
              key={row.channel}
              icon={channelLooks[row.channel].icon}
              tone={row.channel}
              title={t('Best channel: {name}', { name: channelLooks[row.channel].label })}
              subtitle={describe(row, event, ' · ')}
            />
          ))}
        {bestSeller?.sold > 0 && (
          <Row
            icon="trophy"
            title={t('Best seller: {name}', { name: shownName(bestSeller.name) })}
            subtitle={joined(bestSeller.email, describe(bestSeller, event, ' · '))}
          />
        )}
      </RowGroup>
    </Card>
  );
};

const styles = StyleSheet.create({ card: { paddingVertical: space.xs } });

export default Result;
