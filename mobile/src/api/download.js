const TIMEOUT_MS = 120_000;

const nameIn = (disposition) => {
  const [, encoded] = /filename\*=UTF-8''([^;]+)/.exec(disposition) ?? [];
  return encoded ? decodeURIComponent(encoded) : /filename="(.*?)"/.exec(disposition)?.[1];
};

const toFileOrRefusal = (body, headers) => {
  const [type] = String(headers['content-type']).split(';');
  const bytes = new Uint8Array(body);
  return type === 'application/json'
    ? JSON.parse(new TextDecoder().decode(bytes))
    : { name: nameIn(headers['content-disposition']), type, bytes };
};

/** A thunk that resolves to the server's file as `{ name, type, bytes }`. No copy is cached. */
export const download =
  (url, params) =>
  (_dispatch, _getState, { client }) =>
    client.request({
      url,
      params,
      timeout: TIMEOUT_MS,
      responseType: 'arraybuffer',
      transformResponse: toFileOrRefusal,
    });
