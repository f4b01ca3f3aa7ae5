import { t } from '@event-sales/core/language';
import { formatCount, formatMoney } from '@event-sales/core/money';
import { FigureLine } from '../../../components';

/** Sold, revenue and generated in a line. With a quota, the last reads "2 of 5". */
const Figures = ({ of: { sold, revenueCents, generated }, currency, quota = null }) => (
  <FigureLine
    figures={[
      { value: formatCount(sold), caption: t('Sold') },
      { value: formatMoney(revenueCents, currency), caption: t('Revenue') },
      {
        value:
          quota === null
            ? formatCount(generated)
            : t('{count, number} of {total, number}', { count: generated, total: quota }),
        caption: t('Generated + guests'),
      },
    ]}
  />
);

export default Figures;
