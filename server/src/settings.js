import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import envSchema from 'env-schema';
import { checkedDatabaseUrl, checkedUrl } from './service-urls.js';

const packageRoot = fileURLToPath(new URL('../..', import.meta.url));
// An upgrade replaces an installed package's folder, so data must never live inside it.
const defaultDataDir = packageRoot.split(path.sep).includes('node_modules')
  ? path.join(homedir(), '.event-sales')
  : path.join(packageRoot, 'data');

const logLevels = ['silent', 'error', 'warn', 'info', 'debug'];
const text = (description, rules) => ({ type: 'string', description, ...rules });
const whole = (minimum, maximum, fallback) => ({
  type: 'integer',
  description: `a whole number from ${minimum} to ${maximum}`,
  minimum,
  maximum,
  default: fallback,
});

const properties = {
  PORT: whole(0, 65535, 4000),
  HOST: text('an address to listen on, such as 127.0.0.1', {
    pattern: '^[\\w.:-]+$',
    default: '127.0.0.1',
  }),
  DATA_DIR: text('a folder', { default: defaultDataDir }),
  DATABASE_URL: text('a URL such as postgres://user:password@host/database', {
    pattern: '^postgres(ql)?://',
  }),
  PUBLIC_URL: text('an address with no path, such as https://sales.example.com', {
    pattern: '^https?://([\\w.-]+|\\[[\\da-fA-F:]+\\])(:\\d{1,5})?/?$',
  }),
  SMTP_URL: text('a URL such as smtps://user:password@mail.example.com', {
    pattern: '^smtps?://\\S+$',
  }),
  SMTP_TIMEOUT_SECONDS: whole(1, 600, 60),
  MAIL_FROM: text('a sender such as "Event Sales <sales@example.com>"', { pattern: '^.+@.+$' }),
  OPERATOR_TOKEN: text('at least 32 characters, with no spaces', { pattern: '^[!-~]{32,}$' }),
  TRUST_PROXY: text('the addresses or ranges of your proxies, such as 127.0.0.1,10.0.0.0/8', {
    pattern: '^[\\da-fA-F]*[.:][\\da-fA-F.:/, ]+$',
  }),
  LOG_LEVEL: text(`one of ${logLevels.join(', ')}`, { enum: logLevels, default: 'info' }),
  ACCESS_TOKEN_SECONDS: whole(1, 86400, 900),
};

function checked(env) {
  const given = Object.keys(properties)
    .map((name) => [name, String(env[name] ?? '').trim()])
    .filter(([, value]) => value !== '');
  try {
    return envSchema({
      schema: { type: 'object', properties },
      data: Object.fromEntries(given),
      env: false,
    });
  } catch (error) {
    // Values stay out of the message: several of them hold passwords.
    const names = new Set(error.errors.map(({ instancePath }) => instancePath.slice(1)));
    const lines = [...names].map((name) => `${name} must be ${properties[name].description}.`);
    throw new Error(lines.join('\n'));
  }
}

function storedOperatorToken(dataDir, createToken) {
  const file = path.join(dataDir, 'operator-token');
  if (!existsSync(file)) {
    if (!createToken) {
      throw new Error(
        `Cannot read ${file}. Run this as the server's user with its DATA_DIR, or set OPERATOR_TOKEN.`,
      );
    }
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    writeFileSync(file, `${randomBytes(32).toString('base64url')}\n`, {
      mode: 0o600,
      flag: 'wx',
      flush: true,
    });
  }
  const token = readFileSync(file, 'utf8').trim();
  if (token.length < 32) {
    throw new Error(`${file} must hold at least 32 characters. Delete it to get a new token.`);
  }
  return token;
}

export const settingNames = Object.keys(properties);

/** Reads and checks the environment. `createToken` makes the operator's token if there is none. */
export function loadSettings(env, { createToken = true } = {}) {
  const values = checked(env);
  const dataDir = path.resolve(values.DATA_DIR);
  const publicUrl = values.PUBLIC_URL && new URL(values.PUBLIC_URL);
  return {
    port: values.PORT,
    host: values.HOST,
    dataDir,
    databaseUrl: values.DATABASE_URL && checkedDatabaseUrl(values.DATABASE_URL),
    publicUrl: publicUrl?.origin,
    smtpUrl: values.SMTP_URL && checkedUrl('SMTP_URL', values.SMTP_URL),
    smtpTimeoutSeconds: values.SMTP_TIMEOUT_SECONDS,
    mailFrom: values.MAIL_FROM ?? `Event Sales <no-reply@${publicUrl?.hostname ?? 'localhost'}>`,
    operatorToken: values.OPERATOR_TOKEN ?? storedOperatorToken(dataDir, createToken),
    trustProxy: values.TRUST_PROXY ?? false,
    logLevel: values.LOG_LEVEL,
    accessTokenSeconds: values.ACCESS_TOKEN_SECONDS,
  };
}
