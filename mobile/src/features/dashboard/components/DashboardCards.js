import { salesAreOver } from '@event-sales/core/availability';
import { t } from '@event-sales/core/language';
import { formatRecent } from '@event-sales/core/time';
import { memo } from 'react';

import { Columns, Notice } from '../../../components';
import { withLanguage } from '../../../utils/language';
import { Arrivals, DoorDuty } from '../../door';
import { SellerActions, SellerStanding } from '../../seller';
import { WaysIn } from '../../shop';
import { useComparedFigures, useRanking } from '../useFigures';
import ChannelSplit from './ChannelSplit';
import ComparisonPicker from './ComparisonPicker';
import Headline from './Headline';
import LatestSales from './LatestSales';
import Lead from './Lead';
import PaceTiles from './PaceTiles';
import QuickActions from './QuickActions';
import Result from './Result';
import ShareSheet from './ShareSheet';
import StatusNote from './StatusNote';
import Target from './Target';
import TargetSheet from './TargetSheet';
import TicketTypes from './TicketTypes';
import TopSellers from './TopSellers';
import Trend from './Trend';

/** Each card takes what it needs from the one `view`, and draws nothing if it has nothing to say. */
const Cards = ({ eventQuery, sheet, ...view }) => {
  const hasOlderDetails = !!eventQuery.totalsReadAt;
  const { event, isFinal } = view;

  return (
    <>
      <StatusNote event={event} isFinal={isFinal} />
      <Columns
        left={
          <>
            {event.ownSales && <SellerActions event={event} />}
            <DoorDuty event={event} />
            <Headline view={view}>
              <Lead view={view} onPress={() => sheet.open('comparison')} />
            </Headline>
            {hasOlderDetails && !eventQuery.isFetching && (
              <Notice tone="muted" icon="history">
                {t('The details below are older than these totals: they reach until {time}.', {
                  time: formatRecent(view.knownUntil, event.timezone),
                })}
              </Notice>
            )}
            {isFinal && <Result view={view} />}
            {event.ownSales ? (
              <SellerStanding event={event} />
            ) : (
              <QuickActions
                eventId={event.id}
                status={event.status}
                isOver={salesAreOver(event)}
                soldOut={event.soldOut}
                onSheet={sheet.open}
              />
            )}
            <Arrivals eventId={event.id} ownSales={event.ownSales} />
            <WaysIn event={event} />
            {!event.ownSales && <ChannelSplit view={view} />}
          </>
        }
        right={
          <>
            {event.ownSales && <ChannelSplit view={view} />}
            {event.status === 'on_sale' && !isFinal && <PaceTiles view={view} />}
            <Target view={view} onEdit={() => sheet.open('target')} />
            <Trend
              figures={event}
              comparison={view.comparison}
              now={view.minute}
              range={isFinal ? 'all' : undefined}
            />
          </>
        }
      />
      <Columns
        left={
          <>
            <TopSellers view={view} />
            <TicketTypes figures={event} />
          </>
        }
        right={<LatestSales view={view} />}
      />

      {sheet.subject === 'comparison' && (
        <ComparisonPicker eventId={event.id} comparedId={view.comparedId} {...sheet.props} />
      )}
      {sheet.subject === 'share' && <ShareSheet key={sheet.key} view={view} {...sheet.props} />}
      {sheet.subject === 'target' && <TargetSheet key={sheet.key} event={event} {...sheet.props} />}
    </>
  );
};

// Each batch of sales runs the hooks below at once. The cards must wait for the paced figures.
const Drawn = memo(withLanguage(Cards));

const DashboardCards = (props) => {
  const figures = useComparedFigures(props.eventQuery);
  const { ranking } = useRanking(figures, 'all');
  return <Drawn {...props} {...figures} ranking={ranking} />;
};

export default DashboardCards;
