import { t } from '@event-sales/core/language';
import { limits } from '@event-sales/core/limits';
import { number, string } from 'yup';

const tooLong = (max) => () => t('Use at most {max} characters', { max });
const atMost = (max) => string().trim().max(max, tooLong(max));

export const optionalText = (max = limits.nameLength) => atMost(max).default('');

export const requiredText = (missing, max = limits.nameLength) => atMost(max).required(missing);

export const emailRule = () =>
  requiredText(() => t('Enter an email address'), limits.emailLength)
    .lowercase()
    .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
      message: () => t('Enter an email address like name@example.com'),
      excludeEmptyString: true,
    });

export const passwordRule = () => string().required(() => t('Enter your password'));

export const newPasswordRule = () =>
  string()
    .min(limits.passwordMinLength, ({ min }) => t('Use at least {min} characters', { min }))
    .max(limits.passwordMaxLength, tooLong(limits.passwordMaxLength));

export const newPasswordHint = () =>
  t('At least {min} characters', { min: limits.passwordMinLength });

const WHOLE_NUMBER = /^(\d+|\d{1,3}([ .,']\d{3})+)$/;

/** A whole number, with or without thousands separators. Empty is null; add `.required(…)`. */
export const countRule = ({ min = 0, max = limits.capacity } = {}) =>
  number()
    .nullable()
    .transform((_cast, typed) => {
      const text = String(typed ?? '').trim();
      if (text === '') return null;
      return WHOLE_NUMBER.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
    })
    .typeError(() => t('Enter a whole number'))
    .min(min, () => t('Enter {min} or more', { min }))
    .max(max, () => t('Enter {max} or less', { max }));

/** Text that `read` accepts. It answers with an `error` when it does not. */
export const readableBy = (read) =>
  string()
    .ensure()
    .test((text, { createError }) => {
      const { error } = read(text);
      // As a function, so that yup does not treat typed text as a template.
      return !error || createError({ message: () => error });
    });
