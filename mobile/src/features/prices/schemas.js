import { t } from '@event-sales/core/language';
import { parsePrice } from '@event-sales/core/money';
import { fromWallClock } from '@event-sales/core/time';
import { boolean, object } from 'yup';
import { countRule, readableBy, requiredText } from '../../utils/rules';

const priceRule = (event) => readableBy((text) => parsePrice(text, event));

export const ticketTypeSchema = (event) =>
  object({
    name: requiredText(t('Enter a name')),
    priceCents: priceRule(event),
    capacity: countRule(),
    active: boolean(),
    forSellers: boolean(),
  });

export const priceChangeSchema = (event) =>
  object({
    newPriceCents: priceRule(event),
    effectiveAt: readableBy((text) => fromWallClock(text, event.timezone)),
  });
