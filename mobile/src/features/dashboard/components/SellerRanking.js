import { formatMoney, formatTickets } from '@event-sales/core/money';
import { rankSellers } from '@event-sales/core/split';
import { useState } from 'react';

import { BarRow, Button, Card, SectionHead, Segment, Text } from '../../../components';
import { describe, MEASURES } from '../../../utils/measures';

const SHOWN_AT_ONCE = 25;

const SellerRanking = ({ figures }) => {
  const { channel, sellers } = figures;
  const [measure, setMeasure] = useState('sold');
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  const ranked = rankSellers(sellers, measure);
  const holds = channel === 'generated' ? 'Holds ' : '';
  const paid = channel !== 'guest';

  return (
    <>
      <SectionHead title="Sellers" icon="account-group">
        {paid && sellers.length > 1 && (
          <Segment label="Rank by" options={MEASURES} value={measure} onChange={setMeasure} />
        )}
      </SectionHead>
      <Card>
        {ranked.slice(0, shown).map((seller, place) => {
          const name = seller.rank ? `${seller.rank}. ${seller.name}` : seller.name;
          return (
            <BarRow
              key={place}
              name={name}
              note={paid && formatTickets(seller.sold)}
              figure={
                paid
                  ? holds + formatMoney(seller.revenueCents, figures)
                  : formatTickets(seller.sold)
              }
              label={`${name}: ${describe(seller, figures, `, ${holds.toLowerCase()}`)}`}
              value={seller[measure]}
              max={ranked[0][measure]}
              tone={channel}
            />
          );
        })}
        {ranked.length > shown && (
          <Button kind="quiet" label="Show more" onPress={() => setShown(shown + SHOWN_AT_ONCE)} />
        )}
        {ranked.length === 0 && (
          <Text variant="detail" tone="muted">
            This event has no sellers yet. Invite them from the Team tab.
          </Text>
        )}
      </Card>
    </>
  );
};

export default SellerRanking;
