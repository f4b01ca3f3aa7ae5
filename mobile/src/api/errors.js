const UNREACHABLE = 'unreachable';
const GATEWAY_FAILURES = [502, 503, 504];

export const NO_ACCESS = 'no_professional_access';

export const isUnreachable = (error) => error?.code === UNREACHABLE;

/** The server answered that this person may not see the thing, or that it is gone. */
export const isRefusal = (error) => error?.status === 403 || error?.status === 404;

/** A repeat of this request would be refused too, so no earlier try of it can have been stored. */
export const isFinal = ({ status }) => status >= 400 && status < 500 && status !== 429;

/** Any failure as plain `{ status, code, message, fields }`, free of the request and its tokens. */
export const toApiError = (error) => {
  if (!error.isAxiosError)
    return { status: error.status, code: error.code, message: error.message };
  const { status, data } = error.response ?? {};
  if (typeof data?.message === 'string') {
    return { status, code: data.code, message: data.message, fields: data.fields };
  }
  if (status && !GATEWAY_FAILURES.includes(status)) {
    return { status, code: 'unexpected', message: `The server answered with error ${status}.` };
  }
  const message = ['ECONNABORTED', 'ETIMEDOUT'].includes(error.code)
    ? 'The server took too long to answer. Try again.'
    : 'Cannot reach the server. Check your connection and try again.';
  return { code: UNREACHABLE, message };
};
