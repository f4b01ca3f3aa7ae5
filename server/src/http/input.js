import { isUtf8 } from 'node:buffer';
import Ajv from 'ajv';
import { t, worded } from '#core/language';
import { ApiError } from './errors.js';
import { formats } from './formats.js';

const MOST_FIELDS_NAMED = 20;

// Replaces JSON Schema's `format`: it also rewrites the value, ahead of the length and enum checks.
const cleaningFormat = {
  keyword: 'format',
  before: 'const',
  modifying: true,
  errors: false,
  compile(name) {
    const { clean } = formats[name];
    return (value, { parentData, parentDataProperty }) => {
      if (typeof value !== 'string') return true;
      const cleaned = value.includes('\0') ? null : clean(value.toWellFormed().trim());
      if (typeof cleaned !== 'string') return false;
      parentData[parentDataProperty] = cleaned;
      return true;
    };
  },
};

// Replaces `maxItems`: it also drops the excess, so that a huge list is not checked entry by entry.
const cuttingMaxItems = {
  keyword: 'maxItems',
  type: 'array',
  before: 'minItems',
  modifying: true,
  errors: false,
  compile: (most) => (list) => list.splice(most).length === 0,
};

const createAjv = (coerceTypes) =>
  new Ajv({
    meta: false,
    validateSchema: false,
    coerceTypes,
    useDefaults: true,
    allErrors: true,
    allowUnionTypes: true,
    verbose: true,
  })
    .removeKeyword('format')
    .addKeyword(cleaningFormat)
    .removeKeyword('maxItems')
    .addKeyword(cuttingMaxItems);

const TYPE_NAMES = worded({
  integer: () => t('a whole number'),
  number: () => t('number'),
  string: () => t('text'),
  boolean: () => t('true or false'),
  array: () => t('a list'),
  object: () => t('a JSON object'),
});
const mustBe = (kind) => t('must be {kind}', { kind });
// Each is a whole message beside a form's field, and follows the field's name anywhere else.
const complaints = {
  required: () => t('is required'),
  additionalProperties: () => t('is not a field of this request'),
  type: ({ schema }) => mustBe(TYPE_NAMES[[schema].flat()[0]] ?? `${schema}`),
  minimum: ({ schema: least }) => t('must be at least {least, number}', { least }),
  maximum: ({ schema: most }) => t('must be at most {most, number}', { most }),
  minLength: ({ schema: least }) =>
    least > 1 ? t('needs at least {least} characters', { least }) : t('is required'),
  maxLength: ({ schema: most }) => t('can have at most {most, number} characters', { most }),
  minItems: ({ schema: least }) => t('needs at least {least}', { least }),
  maxItems: ({ schema: most }) => t('can hold at most {most, number}', { most }),
  uniqueItems: () => t('lists the same thing twice'),
  enum: ({ schema }) => t('must be one of {values}', { values: schema.filter(Boolean).join(', ') }),
  format: ({ schema }) => mustBe(formats[schema].expected?.() ?? t('text with no NUL character')),
};

function refusalOf(errors, part) {
  const problems = new Map();
  for (const error of errors.slice(0, MOST_FIELDS_NAMED)) {
    const { missingProperty, additionalProperty } = error.params;
    const path = [...error.instancePath.split('/'), missingProperty ?? additionalProperty];
    const field = path.filter(Boolean).join('.') || part;
    if (!problems.has(field))
      problems.set(field, complaints[error.keyword]?.(error) ?? error.message);
  }
  const message = [...problems].map((problem) => problem.join(' ')).join('; ');
  const fields = Object.fromEntries(
    [...problems].map(([field, text]) => [field, text[0].toUpperCase() + text.slice(1)]),
  );
  return errors.some(({ keyword }) => keyword === 'maxItems')
    ? new ApiError(413, 'too_large', message, fields)
    : new ApiError(400, 'invalid_input', message, fields);
}

/** `null` in an optional field means that it is not given, unless the field can be cleared. */
function dropNulls(input, schema) {
  if (!input || typeof input !== 'object') return;
  const { properties = {}, required = [], items } = schema;
  if (items && Array.isArray(input)) input.forEach((item) => dropNulls(item, items));
  for (const name in properties) {
    const field = properties[name];
    if (input[name] !== null) dropNulls(input[name], field);
    else if (!required.includes(name) && ![field.type].flat().includes('null')) delete input[name];
  }
}

/** Parses, checks and cleans what routes take in, by their schemas. */
export function readInput(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, body, done) => {
    if (body.length === 0) done(null);
    else if (isUtf8(body)) parseJson(request, body.toString(), done);
    else done(new ApiError(400, 'invalid_input', 'Send JSON as uncompressed UTF-8 text'));
  });

  // A body is never coerced: `"amountCents": null` must not become a free sale.
  const forBodies = createAjv(false);
  const forText = createAjv(true);
  app.setValidatorCompiler(({ schema, httpPart }) => {
    let validate;
    return (input) => {
      // Compiled on first use, which keeps the start quick.
      validate ??= (httpPart === 'body' ? forBodies : forText).compile(schema);
      const value = input ?? {};
      dropNulls(value, schema);
      if (validate(value)) return { value };
      const { errors } = validate;
      // The reader's language is not known here.
      const reword = () => refusalOf(errors, httpPart);
      return { error: Object.assign(reword(), { reword }) };
    };
  });
}
