import { formatCount, formatMoney } from '@event-sales/core/money';
import { FigureLine } from '../../../components';

/** Sold, revenue and generated in a line. With a quota, the last reads "2 of 5". */
const Figures = ({ of: { sold, revenueCents, generated }, currency, quota = null }) => (
  <FigureLine
    figures={[
      { value: formatCount(sold), caption: 'Sold' },
      { value: formatMoney(revenueCents, currency), caption: 'Revenue' },
      {
        value:
          quota === null
            ? formatCount(generated)
            : `${formatCount(generated)} of ${formatCount(quota)}`,
        caption: 'Generated + guests',
      },
    ]}
  />
);

export default Figures;
