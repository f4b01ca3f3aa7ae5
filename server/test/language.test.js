import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import spanish from '#core/catalogues/es/server';
import { localeFor } from '../src/language/locales.js';
import { translate } from '../src/language/translate.js';
import { assertRefused } from './support/client.js';
import { startMailbox } from './support/mailbox.js';
import { useTestServer } from './support/server.js';
import { openSocket } from './support/socket.js';
import { createOrganization, uniqueEmail } from './support/world.js';

const SPANISH = { 'accept-language': 'es-ES,es;q=0.9,en;q=0.8' };
const mailbox = await startMailbox();
after(mailbox.close);

let organization, organizer, event;
const server = useTestServer({
  env: { SMTP_URL: mailbox.url },
  async setUp() {
    organization = await createOrganization(server);
    ({ organizer } = organization);
    event = await organization.createEvent();
  },
});

test('Accept-Language chooses by weight, and anything else is English', () => {
  const english = [undefined, '', '*', 'de', 'es;q=0', 'es;q=0.5,en', ';;,=', 'constructor', 'est'];
  for (const header of english) assert.equal(localeFor(header).language, 'en', header);
  for (const header of ['ES', 'es-419', 'es_MX', 'ca, es;q=0.9', 'es-x-', 'en;q=0.1, es-AR']) {
    assert.equal(localeFor(header).language, 'es', header);
  }
});

test('every finished text finds its own entry, and no other', () => {
  const locale = localeFor('es');
  for (const text of Object.keys(spanish).filter(
    (key) => !/, (plural|select),|^\{\w+\} \{\w+\}$/.test(key),
  )) {
    const values = {};
    const english = text.replace(/\{(\w+)(, number)?\}/g, (_all, name, isNumber) => {
      values[name] = isNumber ? 12500 : `«${name}»`;
      return isNumber ? '12,500' : values[name];
    });
    assert.equal(translate(locale, english), locale.write(text, values));
  }
});

test('refusals from a route, an input check and SQL keep their code and change their words', async () => {
  await event.sell({ quantity: 2 });
  const refusals = (headers) =>
    Promise.all([
      organizer.get(`/events/${organization.id}/summary`, undefined, headers),
      organizer.put('/profile', { summaryMinutes: 0, language: 'xx' }, headers),
      organizer.patch(`/events/${event.id}`, { capacity: 1 }, headers),
    ]);
  const [missing, invalid, belowSold] = await refusals(SPANISH);
  assertRefused(missing, 404, 'No se encontró el evento');
  assert.deepEqual(invalid.body.fields, {
    summaryMinutes: 'Debe ser al menos 1',
    language: 'Debe ser uno de estos valores: en, es',
  });
  const message = 'El aforo no puede ser menor que las 2 entradas ya vendidas';
  assert.deepEqual(belowSold.body, {
    code: 'capacity_below_sold',
    message,
    fields: { capacity: message },
  });
  assert.deepEqual(
    (await refusals()).map(({ body }) => body.message),
    [
      'Event not found',
      'summaryMinutes must be at least 1; language must be one of en, es',
      'Capacity cannot be below the 2 already sold',
    ],
  );
});

test('the profile keeps a language, which can be cleared', async () => {
  assert.equal((await organizer.ok.put('/profile', { language: 'ES' })).language, 'es');
  assert.equal((await organizer.ok.put('/profile', { displayName: 'Marta' })).language, 'es');
  assert.equal((await organizer.ok.put('/profile', { language: null })).language, null);
});

test('a draft asks each reader in their language, and leaves the file’s own words alone', async () => {
  const file =
    'Date,Ticket type,Amount,Event\n03/04/2026,None,10,Paid\n03/04/2026,None,x,Paid\n03/04/2026,None,10,Sales';
  const { id, questions } = await organizer.ok.post(
    `/events/${event.id}/imports`,
    Buffer.from(file),
    SPANISH,
  );
  assert.equal(questions[0].label, 'Evento del archivo');
  assert.deepEqual(questions[0].options.map(({ label }) => label).sort(), ['Paid', 'Sales']);

  const draft = await organizer.ok.patch(
    `/imports/${id}`,
    { answers: { event: 'Paid', dateOrder: 'dmy' } },
    SPANISH,
  );
  const { options } = draft.choices.find((choice) => choice.id === 'dateOrder');
  assert.deepEqual(options[0], { value: 'dmy', label: 'Primero el día', detail: '3 abr 2026' });
  assert.equal(draft.problems[0].message, 'No se puede leer “x” en “Amount”');
  const inEnglish = await organizer.ok.get(`/imports/${id}`);
  assert.equal(inEnglish.problems[0].message, '“x” under “Amount” cannot be read');
});

test('mail is in the language of the request', async () => {
  await server.client().ok.post('/auth/forgot-password', { email: organizer.email }, SPANISH);
  await mailbox.next(organizer.email);
  const { subject, text } = await mailbox.next(organizer.email);
  assert.equal(subject, 'Restablece tu contraseña de Event Sales');
  assert.match(text, /^Abre este enlace/);
});

test('an invitation is in the language of whoever sends it', async () => {
  const email = uniqueEmail();
  await organizer.ok.post(
    `/organizations/${organization.id}/invitations`,
    { email, role: 'seller' },
    SPANISH,
  );
  assert.match((await mailbox.next(email)).text, /^Te invitaron .* como relaciones públicas\./);
});

test('the socket words its errors for the request that opened it', async () => {
  const live = await openSocket(server, organizer, [], { headers: SPANISH });
  const { code, message } = await live.follow(organization);
  assert.deepEqual([code, message], ['not_found', 'No se encontró el evento']);
  live.socket.close();
});

test('an export has its name, headers and statuses in the language', async () => {
  await event.sell();
  const read = (file, headers) =>
    organizer.get(`/events/${event.id}/${file}.csv`, undefined, headers);
  const { body, headers } = await read('sales', SPANISH);
  assert.match(headers.get('content-disposition'), / ventas\.csv/);
  assert.match(body, /En línea"?,"?Pagada/);

  for (const file of ['sales', 'report', 'settlement', 'door-list']) {
    const headersIn = async (language) =>
      (await read(file, language)).body.split(/\r?\n/)[0].split(',');
    const [english, translated] = [await headersIn(), await headersIn(SPANISH)];
    assert.deepEqual(
      translated.filter((header) => english.includes(header)),
      [],
      file,
    );
  }
});
