import { headerSays } from './synonyms.js';
import { termKey, terms, wordsOf } from './words.js';

/** What shops call each state. Where a row has two, the one listed first here counts. */
const STATES = {
  madeInApp: 'generated, invitation, generada, generado, invitacion',
  unpaid: `pending, pending confirmed, pending payment, payment pending, approval pending,
    pending approval, awaiting payment, awaiting offline payment, unpaid, not paid, on hold,
    authorized, reserved, abandoned, expired, declined, rejected, denied, failed, payment failed,
    incomplete, draft, invited, waitlist, pendiente, pendiente de pago, pago pendiente,
    pendiente confirmado, aprobacion pendiente, no pagado, sin pagar, impagado, en espera,
    reservado, reservada, abandonado, expirado, expirada, caducado, caducada, vencido, rechazado,
    rechazada, denegado, fallido, en attente, expire, ausstehend, abgelaufen`,
  refunded: `refunded, fully refunded, refund, returned, chargeback, charged back, reembolsado,
    reembolsada, reembolso, devuelto, devuelta, rembourse, erstattet, rimborsato`,
  cancelled: `cancelled, canceled, canceled paid fee, void, voided, not attending, deleted,
    cancelado, cancelada, anulado, anulada, no asistira, annule, storniert, annullato`,
  partlyRefunded: `partially refunded, partly refunded, partial refund, parcialmente reembolsado,
    reembolsado parcialmente, reembolsada parcialmente, reembolso parcial`,
  paid: `paid, completed, complete, confirmed, succeeded, success, successful, captured, approved,
    active, valid, scanned, used, attending, checked in, free order, free, sold, ok, ended, closed,
    processing, refund pending, refund failed, not refunded, pagado, pagada, completado, completada,
    confirmado, confirmada, cobrado, cobrada, aprobado, aprobada, activo, activa, valido, valida,
    validado, validada, vendido, vendida, asistira, procesando, gratis, pedido gratuito, paye,
    valide, bezahlt, nimmt teil, pagato`,
};

const ranked = Object.keys(STATES);
const byTerm = new Map(
  ranked.flatMap((state) => terms(STATES[state]).map((term) => [term, state])),
);
const YES = terms('1, yes, y, true, x, si, verdadero, oui, ja');
const NO = terms('0, no, n, false, falso, non, nein');
// "Eventbrite Completed", "wc-completed"
const PROCESSOR = /^(eventbrite|paypal|stripe|wc) /;

export const isYes = (text) => YES.includes(termKey(text));
export const isFlag = (text) => isYes(text) || NO.includes(termKey(text));

/** The state that a cell names, if it is known. Yes and no take their meaning from the header. */
export function stateOf(text, header) {
  if (!isFlag(text)) return byTerm.get(termKey(wordsOf(text).replace(PROCESSOR, '')));
  const flagged = ['paid', 'cancelled', 'refunded'].find((state) => headerSays[state](header));
  if (isYes(text) || !flagged) return flagged;
  return flagged === 'paid' ? 'unpaid' : 'paid';
}

export const strongerState = (a, b) => (ranked.indexOf(a) < ranked.indexOf(b) ? a : b);
