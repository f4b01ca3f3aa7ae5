import { loadSettings } from './settings.js';

const EVERY_ADDRESS = ['0.0.0.0', '::'];

function localAddress({ host, port }) {
  if (EVERY_ADDRESS.includes(host)) return `http://localhost:${port}`;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

async function refusal(response, address) {
  if (response.status === 401) {
    return `${address} refused the operator token. Set the server's own DATA_DIR or OPERATOR_TOKEN.`;
  }
  const answer = await response.json().catch(() => ({}));
  return answer.message ?? `${address} answered with status ${response.status}.`;
}

/** A name must not be able to send escape codes to the operator's terminal. */
export const printable = (text) => text.replace(/\p{Cc}/gu, ' ');

/** Adds a command that talks to the running server. Its options go to `callServer`. */
export const operatorCommand = (parent, name) =>
  parent.command(name).option('--server <url>', 'the running server (default: HOST and PORT)');

/** Calls the running server as the operator. Gives the response, or throws the server's reason. */
export async function requestServer({ server }, method, path, body) {
  const settings = loadSettings(process.env, { createToken: false });
  const address = server ?? localAddress(settings);
  if (!/^https?:\/\//.test(address) || !URL.canParse(address)) {
    throw new Error('--server must be a URL such as http://127.0.0.1:4000.');
  }
  const response = await fetch(new URL(path, address), {
    method,
    headers: {
      authorization: `Bearer ${settings.operatorToken}`,
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  }).catch((cause) => {
    throw new Error(`No server answers at ${address}. Start it, or pass --server.`, { cause });
  });
  if (!response.ok) throw new Error(await refusal(response, address));
  return response;
}

/** `requestServer` for an answer in JSON. */
export async function callServer(options, method, path, body) {
  const response = await requestServer(options, method, path, body);
  return response.status === 204 ? undefined : response.json();
}
