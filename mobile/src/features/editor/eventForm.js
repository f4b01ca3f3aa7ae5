import { t } from '@event-sales/core/language';
import { limits } from '@event-sales/core/limits';
import { fromWallClock, toWallClock } from '@event-sales/core/time';
import { array, object, string } from 'yup';

import { countRule, optionalText, requiredText } from '../../utils/rules';

const nameOfCopy = (name) => t('{name} (copy)', { name });

const instantOf = (field, values, saved) =>
  fromWallClock(values[field], values.timezone, saved?.[field]);

const dateProblem = (field, values, saved) => {
  const { instant, error } = instantOf(field, values, saved);
  if (error || field === 'startsAt') return error;
  const endsTooSoon = instant <= instantOf('startsAt', values, saved).instant;
  return endsTooSoon && t('The end must be later than the start');
};

const dateRule = (saved) =>
  string().test((_value, { path, parent, createError }) => {
    const message = dateProblem(path, parent, saved);
    return !message || createError({ message });
  });

/** `saved` is the event being edited, if there is one. */
export const eventSchema = (saved) =>
  object({
    organizationId: string().required(t('Choose an organization')),
    name: requiredText(t("Enter the event's name"), limits.eventNameLength),
    venue: optionalText(limits.venueLength),
    description: optionalText(limits.descriptionLength),
    timezone: string().required(t('Choose a time zone')),
    startsAt: dateRule(saved),
    endsAt: dateRule(saved),
    capacity: countRule({ min: 1 }).required(t('Enter the total capacity')),
    shopUrl: optionalText(limits.urlLength).matches(/^https?:\/\/\S+$/i, {
      message: t('Enter an address like https://example.com/tickets'),
      excludeEmptyString: true,
    }),
    images: array().max(
      limits.eventImages,
      t('Keep at most {most} images', { most: limits.eventImages }),
    ),
  });

export const blankValues = ({ organizationId, timezone }) => ({
  organizationId,
  timezone,
  name: '',
  venue: '',
  description: '',
  startsAt: '',
  endsAt: '',
  capacity: '',
  shopUrl: '',
  images: [],
  copyTeam: true,
});

export const savedValues = (event) => ({
  ...blankValues(event),
  name: event.name,
  venue: event.venue,
  description: event.description,
  startsAt: toWallClock(event.startsAt, event.timezone),
  endsAt: toWallClock(event.endsAt, event.timezone),
  capacity: String(event.capacity),
  shopUrl: event.shopUrl ?? '',
  images: event.imagePaths.map((path) => ({ path })),
});

const shortened = (name) =>
  name
    .slice(0, limits.eventNameLength - nameOfCopy('').length)
    // Half of an emoji that the cut went through.
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();

/** The shop address stays behind: it sells the original's tickets. */
export const copiedValues = (event) => ({
  ...savedValues(event),
  name: nameOfCopy(shortened(event.name)),
  startsAt: '',
  endsAt: '',
  shopUrl: '',
});

export const endsSales = (values, saved) =>
  saved?.status === 'on_sale' &&
  Date.parse(instantOf('endsAt', values, saved).instant) <= Date.now();

/** Whether an event that will never sell again is being given a later end that is still to come. */
export const postponesInVain = (values, saved) => {
  if (!saved || saved.status === 'draft') return false;
  const [oldEnd, now] = [Date.parse(saved.endsAt), Date.now()];
  if (saved.status === 'on_sale' && oldEnd > now) return false;
  return Date.parse(instantOf('endsAt', values, saved).instant) > Math.max(oldEnd, now);
};

/** The form's cast values as the server takes them. */
export const detailsOf = (values, saved) => ({
  name: values.name,
  venue: values.venue,
  description: values.description,
  timezone: values.timezone,
  startsAt: instantOf('startsAt', values, saved).instant,
  endsAt: instantOf('endsAt', values, saved).instant,
  capacity: values.capacity,
  shopUrl: values.shopUrl || null,
});
