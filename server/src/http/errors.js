import { isUnavailable } from '../database/index.js';
import { inLocale, localeOf } from '../language/locales.js';
import { translateRefusal } from '../language/translate.js';

/** A refusal. Its message is shown to people as it is; `fields` maps a form's fields to theirs. */
export class ApiError extends Error {
  constructor(status, code, message, fields) {
    super(message);
    Object.assign(this, { status, code, fields });
  }
}

export const invalidField = (field, message) =>
  new ApiError(400, 'invalid_input', message, { [field]: message });
export const unauthorized = () =>
  new ApiError(401, 'unauthorized', 'The token is missing, has expired or is not for this route');
export const forbidden = (message = 'Your role does not allow this') =>
  new ApiError(403, 'forbidden', message);
export const notFound = (thing) => new ApiError(404, 'not_found', `${thing} not found`);
export const tooManyRequests = (limit, wait) =>
  new ApiError(429, 'too_many_requests', `Too many requests: ${limit}. Try again in ${wait}`);

/** The first row of a result. Row security hides rows, so "not yours" is a 404 as well. */
export function oneRow({ rows }, thing) {
  if (!rows.length) throw notFound(thing);
  return rows[0];
}

const INSUFFICIENT_PRIVILEGE = '42501';
// Values that PostgreSQL cannot read, such as a doctored cursor's.
const UNREADABLE_VALUE = /^22(P02|P05|003|007|008|009|021|023)$/;
const FRAMEWORK_CODES = { 404: 'not_found', 413: 'too_large' };
const OUTAGES = {
  full: "The server's disk is full. Tell whoever runs it, then try again",
  readOnly: "The server's database is read-only for now. Try again soon",
  unreachable: 'The server cannot reach its database. Try again soon',
};

const sizeOf = (bytes) => (bytes < 1024 ** 2 ? `${bytes / 1024} KB` : `${bytes / 1024 ** 2} MB`);

function refusalFor(error, request) {
  if (error instanceof ApiError) return error;
  if (isUnavailable(error)) {
    // The details name folders and hosts, which only the operator should learn.
    const toOperator = request.routeOptions.config.access === 'operator';
    return new ApiError(503, 'unavailable', toOperator ? error.message : OUTAGES[error.fault]);
  }
  if (/^ES\d{3}$/.test(error.code)) {
    const fields = error.column ? { [error.column]: error.message } : undefined;
    return new ApiError(Number(error.code.slice(2)), error.hint, error.message, fields);
  }
  if (error.code === INSUFFICIENT_PRIVILEGE) return forbidden();
  if (UNREADABLE_VALUE.test(error.code)) {
    return new ApiError(400, 'invalid_input', 'The request holds a value that cannot be read');
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limit = sizeOf(request.routeOptions.bodyLimit);
    return new ApiError(413, 'too_large', `The request is over this route's limit of ${limit}`);
  }
  if (error.code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') {
    return new ApiError(400, 'invalid_input', 'Send JSON, with Content-Type: application/json');
  }
  if (error.code === 'FST_ERR_MAX_PARAM_LENGTH') {
    return new ApiError(
      400,
      'invalid_input',
      'A part of the path is too long to be an id or a code',
    );
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = FRAMEWORK_CODES[error.statusCode] ?? 'invalid_input';
    return new ApiError(error.statusCode, code, error.message);
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  return new ApiError(500, 'server_error', 'Something went wrong on the server. Try again');
}

export function handleError(error, request, reply) {
  const refusal = refusalFor(error, request);
  const { status, code } = refusal;
  const locale = localeOf(request);
  const { message, fields } = refusal.reword
    ? inLocale(locale, refusal.reword)
    : translateRefusal(locale, refusal);
  const clearsSoon = status === 503 || code === 'too_many_requests';
  if (clearsSoon && !reply.hasHeader('retry-after')) reply.header('retry-after', 1);
  reply.code(status).send({ code, message, fields });
}

export const handleNotFound = (request, reply) => handleError(notFound('Route'), request, reply);
