import { limits } from '#core/limits';

/** Building blocks for route schemas. Input is cleaned as formats.js says. */
export const string = { type: 'string' };
export const integer = { type: 'integer' };
export const boolean = { type: 'boolean' };
export const uuid = { type: 'string', format: 'uuid' };
export const instant = { type: 'string', format: 'date-time' };
export const timezone = { type: 'string', format: 'time-zone' };
export const email = { type: 'string', format: 'email', maxLength: limits.emailLength };

export const text = (maxLength, minLength = 1) => ({
  type: 'string',
  format: 'text',
  minLength,
  maxLength,
});
export const name = text(limits.nameLength);
export const between = (minimum, maximum) => ({ type: 'integer', minimum, maximum });
export const oneOf = (values) => ({ type: 'string', format: 'lower-case', enum: values });
export const listOf = (items, rules) => ({ type: 'array', items, ...rules });
export const described = (schema, description) => ({ ...schema, description });

export const nullable = (schema) => ({
  ...schema,
  type: [schema.type, 'null'],
  ...(schema.enum && { enum: [...schema.enum, null] }),
});

/** Any other field is refused in a request, so a misspelt one is never lost, and left out of a reply. */
export const object = (required, optional = {}) => ({
  type: 'object',
  properties: { ...required, ...optional },
  required: Object.keys(required),
  additionalProperties: false,
});

export const idParams = object({ id: uuid });
export const created = object({ id: uuid });
export const createdOrRepeated = (schema) => ({ 200: schema, 201: schema });
export const noContent = { type: 'null', description: 'Done' };

export const cursor = described(text(500), 'The `next` of the page before');
export const page = (item) => object({ items: listOf(item), next: nullable(string) });
