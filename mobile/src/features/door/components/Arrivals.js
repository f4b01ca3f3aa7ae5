import { t } from '@event-sales/core/language';
import { memo, useState } from 'react';

import { BarRow, Button, Card, ProgressBar, SectionHead, Text } from '../../../components';
import { channelLooks } from '../../../theme';
import { withLanguage } from '../../../utils/language';
import { joined } from '../../../utils/lists';
import { shownName } from '../../../utils/people';
import { describeTurnout } from '../../tickets';
import { useArrivals } from '../doorApi';

const FIRST_SELLERS = 3;

const Turnout = ({ name, email, admitted, sold, guests, tone }) => {
  const figure = describeTurnout(admitted, sold);
  const note = joined(
    email,
    guests?.sold > 0 &&
      t('Guests: {admitted, number} of {sold, number}', {
        admitted: guests.admitted,
        sold: guests.sold,
      }),
  );
  return (
    <BarRow
      name={name}
      note={note}
      figure={figure}
      label={[name, figure, note].filter(Boolean).join(', ')}
      value={admitted}
      max={sold}
      tone={tone}
    />
  );
};

const Arrivals = ({ eventId, ownSales }) => {
  const arrivals = useArrivals(eventId);
  const [showsAll, setShowsAll] = useState(false);
  if (!arrivals) return null;
  const { admitted, sold, channels, sellers } = arrivals;
  const shown = showsAll ? sellers : sellers.slice(0, FIRST_SELLERS);
  return (
    <>
      <SectionHead icon="door-open" title={ownSales ? t('Your arrivals') : t('Arrivals')} />
      <Card>
        <Text variant="title">{describeTurnout(admitted, sold)}</Text>
        <ProgressBar value={admitted} max={sold} tone="good" />
        {channels
          .filter((turnout) => turnout.sold > 0)
          .map(({ channel, ...turnout }) => (
            <Turnout key={channel} name={channelLooks[channel].label} tone={channel} {...turnout} />
          ))}
        {sellers.length > 0 && <SectionHead title={t('Arrivals by seller')} />}
        {shown.map((seller) => (
          <Turnout key={seller.id} tone="good" {...seller} name={shownName(seller.name)} />
        ))}
        {shown.length < sellers.length && (
          <Button
            compact
            kind="quiet"
            label={t('Show every seller')}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Card>
    </>
  );
};

export default memo(withLanguage(Arrivals));
