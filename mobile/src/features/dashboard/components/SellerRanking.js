import { t, worded } from '@event-sales/core/language';
import { TEAM_CHANNELS } from '@event-sales/core/ranking';
import { rankSellers } from '@event-sales/core/split';
import { useMemo, useState } from 'react';

import { Button, Card, SectionHead, Segment, Text } from '../../../components';
import { channelLooks } from '../../../theme';
import { MEASURES } from '../../../utils/measures';
import ChartKey from './ChartKey';
import RankedSeller from './RankedSeller';

const SHOWN_AT_ONCE = 25;
const KEY = TEAM_CHANNELS.map((tone) =>
  worded({ icon: channelLooks[tone].icon, tone, words: () => channelLooks[tone].label }),
);

/** The whole team's ranking, or one `channel`'s. With `top` it stops there, and `children` follow. */
const SellerRanking = ({ title, sellers, view, channel, top, children }) => {
  const [measure, setMeasure] = useState('sold');
  const [shown, setShown] = useState(top ?? SHOWN_AT_ONCE);
  const ranked = useMemo(() => rankSellers(sellers, measure), [sellers, measure]);

  return (
    <>
      <SectionHead title={title} icon="podium">
        {channel !== 'guest' && sellers.length > 1 && (
          <Segment label={t('Rank by')} options={MEASURES} value={measure} onChange={setMeasure} />
        )}
      </SectionHead>
      <Card>
        {ranked.slice(0, shown).map((seller, place) => (
          <RankedSeller
            key={place}
            seller={seller}
            view={view}
            channel={channel}
            measure={measure}
            best={ranked[0][measure]}
          />
        ))}
        {ranked.length === 0 && (
          <Text variant="detail" tone="muted">
            {t('This event has no sellers yet. Invite them from the Team tab.')}
          </Text>
        )}
        {!channel && ranked.length > 0 && <ChartKey entries={KEY} />}
        {!top && ranked.length > shown && (
          <Button
            kind="quiet"
            label={t('Show more')}
            onPress={() => setShown(shown + SHOWN_AT_ONCE)}
          />
        )}
        {children}
      </Card>
    </>
  );
};

export default SellerRanking;
