import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { formatMoney } from '../../core/src/money.js';
import { samples } from './support/app.js';
import { kotlinWidget } from './support/kotlinFeed.js';

const [{ snapshot, shown }] = samples;
const later = { ...snapshot, sold: 1300, updatedAt: '2026-10-24T22:25:00.000Z' };
const shownLater = [...shown.slice(0, 3), '1,300/1,500 sold', 'Updated 25 Oct, 00:25'];

const json = (status, body) => (response) =>
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));

/** A widget showing the first sample, behind a proxy that gives these answers in turn, then the last again. */
async function widgetAnswered(t, ...answers) {
  const proxy = createServer((_request, response) =>
    (answers.length > 1 ? answers.shift() : answers[0])(response),
  );
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  t.after(() => proxy.close());
  const address = `http://127.0.0.1:${proxy.address().port}`;
  const widget = kotlinWidget();
  widget.grant(address, 'first');
  await widget.publish(snapshot);
  return { ...widget, grantAnother: () => widget.grant(address, 'second') };
}

test('shows each sample, with money as the app writes it, whatever the phone’s language', async () => {
  for (const sample of samples) {
    assert.deepEqual(await kotlinWidget().publish(sample.snapshot), sample.shown);
    const revenue = formatMoney(sample.snapshot.revenueCents, sample.snapshot);
    assert.equal(sample.shown[2] === revenue, !sample.snapshot.hideAmounts);
  }
});

test('speaks the app’s language in its region, also after moving on to the next event', async (t) => {
  const movedOn = (response) => json(404, {})(response.setHeader('followed-event', 'next'));
  const widget = await widgetAnswered(
    t,
    movedOn,
    json(200, { ...later, eventId: 'next', sold: 13, capacity: 12000 }),
  );
  await widget.publish({
    ...snapshot,
    regionTag: 'es-ES',
    revenueText: 'Ingresos',
    soldOfText: '{sold}/{capacity} vendidas',
    updatedText: 'Actualizado: {time}',
    monthsText: 'ene feb mar abr may jun jul ago sep oct nov dic',
  });
  assert.deepEqual((await widget.refresh()).slice(1), [
    'Ingresos',
    '20.210,00\u00a0€',
    '13/12.000 vendidas',
    'Actualizado: 25 oct, 00:25',
  ]);
});

test('is empty with no snapshot, and with one that lacks a figure', async () => {
  assert.equal(await kotlinWidget().refresh(), null);
  assert.equal(await kotlinWidget().publish({ ...snapshot, sold: undefined }), null);
});

test('an older value never replaces a newer one, from the server or from the app', async (t) => {
  const between = { ...snapshot, sold: 1290, updatedAt: '2026-10-25T00:20:00+02:00' };
  const widget = await widgetAnswered(t, json(200, later), json(200, between));
  assert.deepEqual(await widget.refresh(), shownLater);
  assert.deepEqual(await widget.refresh(), shownLater);
  assert.deepEqual(await widget.publish(between), shownLater);

  const newest = await widget.publish({ ...later, sold: 1299, updatedAt: '2026-10-24T22:26:00Z' });
  assert.equal(newest[3], '1,299/1,500 sold');
});

test('hidden amounts stay hidden, though a newer reply was read before they were', async (t) => {
  const widget = await widgetAnswered(t, json(200, later));
  await widget.refresh();
  const lines = await widget.publish({ ...snapshot, hideAmounts: true });
  assert.deepEqual(lines.slice(1, 4), ['Tickets sold', '1,300', 'Capacity 1,500']);
});

test('a snapshot that 0.2.0 wrote still shows', async () => {
  assert.deepEqual(await kotlinWidget().publish({ ...snapshot, hideAmounts: undefined }), shown);
});

test('a reply about one event is never shown for another', async (t) => {
  const widget = await widgetAnswered(t, json(200, later));
  await widget.refresh();
  assert.deepEqual(await widget.publish(samples[1].snapshot), samples[1].shown);
});

test('keeps the last value and its time through every kind of failure', async (t) => {
  const page = (status) => (response) =>
    response.writeHead(status, { 'content-type': 'text/html' }).end('<h1>Back soon</h1>');
  const hangUp = (response) => response.destroy();
  const failures = [json(500, {}), json(429, {}), json(200, {}), page(200), page(404), hangUp];
  const widget = await widgetAnswered(t, json(200, later), ...failures);
  await widget.refresh();
  for (const failure of failures.keys()) {
    assert.deepEqual(await widget.refresh(), shownLater, `failure ${failure}`);
  }
});

test('drops an answer to a token that was replaced while it was under way', async (t) => {
  const afterReplacing = (answer) => (response) => {
    widget.grantAnother();
    answer(response);
  };
  let widget;
  for (const answer of [json(401, {}), json(200, later)]) {
    widget = await widgetAnswered(t, afterReplacing(answer));
    assert.deepEqual(await widget.refresh(), shown);
  }
});
