import { t } from '@event-sales/core/language';
import { formatTickets } from '@event-sales/core/money';
import { useState } from 'react';

import { BarChart, Card, Pill, SectionHead } from '../../../components';

const clock = (hour) => `${String(hour).padStart(2, '0')}:00`;

const PeakHours = ({ statistics: { hours, peakHour } }) => {
  const [chosen, setChosen] = useState();
  const bars = hours.map((sold, hour) => ({
    value: sold,
    name: t('{start} to {end}', { start: clock(hour), end: clock(hour + 1) }),
    tick: clock(hour),
    reading: formatTickets(sold),
  }));
  return (
    <>
      <SectionHead icon="clock-outline" title={t('Tickets by hour')}>
        <Pill label={t('Peak {time}', { time: clock(peakHour) })} />
      </SectionHead>
      <Card>
        <BarChart
          title={t('Tickets by hour')}
          step={t('hour')}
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
