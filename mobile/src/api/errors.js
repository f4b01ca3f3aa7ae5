import { t } from '@event-sales/core/language';

const UNREACHABLE = 'unreachable';
const UNEXPECTED = 'unexpected';
const PASSING = [408, 429];
const GATEWAY_FAILURES = [502, 503, 504];

export const NO_ACCESS = 'no_professional_access';

export const isUnreachable = (error) => error?.code === UNREACHABLE;

export const isClash = (error) => error.code === 'edit_clash';

/** For a deletion's `catch`: what is already gone, as after a lost reply, counts as deleted. */
export const unlessGone = (error) => {
  if (error.code !== 'not_found') throw error;
};

/** The server itself gave this answer, not a proxy on the way. */
export const isFromServer = (error) => !!error?.status && error.code !== UNEXPECTED;

/** The server says that this person may not see the thing, or that it is gone. */
export const isRefusal = (error) => isFromServer(error) && [403, 404].includes(error.status);

/** A read that failed so is tried again. An unreachable server's return fetches everything anyway. */
export const isWorthRetrying = (error) => !!error && !isRefusal(error) && !isUnreachable(error);
export const RETRY_AFTER_MS = 3000;

/** A repeat of this request would be refused too, so no earlier try of it can have been stored. */
export const isFinal = ({ status }) => status >= 400 && status < 500 && !PASSING.includes(status);

/** Any failure as plain `{ status, code, message, fields }`, free of the request and its tokens. */
export const toApiError = (error) => {
  if (!error.isAxiosError)
    return { status: error.status, code: error.code, message: error.message };
  const { status, data } = error.response ?? {};
  if (typeof data?.message === 'string') {
    const { code, message, fields, details } = data;
    return { status, code, message, fields, ...(details && { details }) };
  }
  if (status && !GATEWAY_FAILURES.includes(status)) {
    return {
      status,
      code: UNEXPECTED,
      message: t('The server answered with error {status}.', { status }),
    };
  }
  const message = ['ECONNABORTED', 'ETIMEDOUT'].includes(error.code)
    ? t('The server took too long to answer. Try again.')
    : t('Cannot reach the server. Check your connection and try again.');
  return { code: UNREACHABLE, message };
};
