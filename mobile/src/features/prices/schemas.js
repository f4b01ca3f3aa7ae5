import { parsePrice } from '@event-sales/core/money';
import { fromWallClock } from '@event-sales/core/time';
import { boolean, object, string } from 'yup';
import { countRule, requiredText } from '../../utils/rules';

/** Text that `read` accepts. It answers with an `error` when it does not. */
const readableBy = (read) =>
  string()
    .ensure()
    .test((text, { createError }) => {
      const { error } = read(text);
      // As a function, so that yup does not treat typed text as a template.
      return !error || createError({ message: () => error });
    });

const priceRule = (event) => readableBy((text) => parsePrice(text, event));

export const ticketTypeSchema = (event) =>
  object({
    name: requiredText('Enter a name'),
    priceCents: priceRule(event),
    capacity: countRule(),
    active: boolean(),
  });

export const priceChangeSchema = (event) =>
  object({
    newPriceCents: priceRule(event),
    effectiveAt: readableBy((text) => fromWallClock(text, event.timezone)),
  });
