import { limits } from '@event-sales/core/limits';
import { number, string } from 'yup';

const atMost = (max) => string().trim().max(max, `Use at most ${max} characters`);

export const optionalText = (max = limits.nameLength) => atMost(max).default('');

export const requiredText = (missing, max = limits.nameLength) => atMost(max).required(missing);

export const emailRule = () =>
  requiredText('Enter an email address', limits.emailLength)
    .lowercase()
    .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
      message: 'Enter an email address like name@example.com',
      excludeEmptyString: true,
    });

export const passwordRule = () => string().required('Enter your password');

export const newPasswordRule = () =>
  string()
    .min(limits.passwordMinLength, `Use at least ${limits.passwordMinLength} characters`)
    .max(limits.passwordMaxLength, `Use at most ${limits.passwordMaxLength} characters`);

export const NEW_PASSWORD_HINT = `At least ${limits.passwordMinLength} characters`;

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
    .typeError('Enter a whole number')
    .min(min, `Enter ${min} or more`)
    .max(max, `Enter ${max} or less`);

/** Text that `read` accepts. It answers with an `error` when it does not. */
export const readableBy = (read) =>
  string()
    .ensure()
    .test((text, { createError }) => {
      const { error } = read(text);
      // As a function, so that yup does not treat typed text as a template.
      return !error || createError({ message: () => error });
    });
