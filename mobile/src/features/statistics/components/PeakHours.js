import { formatTickets } from '@event-sales/core/money';
import { useState } from 'react';

import { BarChart, Card, Pill, SectionHead } from '../../../components';

const TITLE = 'Tickets by hour';

const clock = (hour) => `${String(hour).padStart(2, '0')}:00`;

const PeakHours = ({ statistics: { hours, peakHour } }) => {
  const [chosen, setChosen] = useState();
  const bars = hours.map((sold, hour) => ({
    value: sold,
    name: `${clock(hour)} to ${clock(hour + 1)}`,
    tick: clock(hour),
    reading: formatTickets(sold),
  }));
  return (
    <>
      <SectionHead icon="clock-outline" title={TITLE}>
        <Pill label={`Peak ${clock(peakHour)}`} />
      </SectionHead>
      <Card>
        <BarChart
          title={TITLE}
          step="hour"
          bars={bars}
          selected={chosen ?? peakHour}
          onSelect={setChosen}
          formatValue={formatTickets}
        />
      </Card>
    </>
  );
};

export default PeakHours;
