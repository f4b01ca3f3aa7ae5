import { currentLocale, t } from '@event-sales/core/language';

/** The widget fetches figures by itself, so it is given its words with the values left open. */
export const widgetWording = () => ({
  regionTag: currentLocale().region,
  ownSalesText: t('Your sales'),
  ticketsSoldText: t('Tickets sold'),
  revenueText: t('Revenue'),
  draftText: t('Draft'),
  closedText: t('Closed'),
  cancelledText: t('Cancelled'),
  capacityText: t('Capacity {capacity}', { capacity: '{capacity}' }),
  soldOfText: t('{sold}/{capacity} sold', { sold: '{sold}', capacity: '{capacity}' }),
  updatedText: t('Updated {time}', { time: '{time}' }),
  monthsText: t('Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'),
});
