import { termKey, terms, tidy } from './words.js';

// Headers that also say how their values are to be read.
const ORDER_TOTAL = `order total, total order, order amount, order value, grand total,
  total del pedido, total pedido, importe del pedido, importe pedido, total de la compra,
  total compra, total commande`;
const LINE_TOTAL = `line total, line amount, ticket total, item total, total linea,
  total de la linea, importe linea, prix client`;
const VAGUE_PRICE = 'price, precio, pvp, prix, preis, prezzo, preco';
const CANCELLED_FLAG = `order cancelled, order canceled, cancelled, canceled, void, voided,
  cancelado, cancelada, anulado, anulada, annule`;
const REFUNDED_FLAG = 'refunded, reembolsado, reembolsada, devuelto, devuelta, rembourse';
const PAID_FLAG = 'paid, pagado, pagada, paye, bezahlt';
const FIRST_NAME = `attendee first name, nombre del asistente, first name, given name, nombre,
  prenom, vorname, nome, buyer first name, nombre del comprador, name`;

const STATUS = `payment status, financial status, order status, status, attendee status,
  ticket status, approval status, refund status, void status, order type, estado del pago,
  estado de pago, estado del pedido, estado, estatus, situacion, estado del asistente,
  estado de la entrada, tipo de pedido, statut, etat, teilnehmerstatus, stato, state,
  ${CANCELLED_FLAG}, ${REFUNDED_FLAG}, ${PAID_FLAG}`;
const PROCESSING_FEE = `eventbrite payment processing fee, payment processing fee, processing fee,
  payment fee`;
const WHOLE_FEE = 'total fee, total fees, fees paid, fees, fee';
const SELLER = `seller code, promoter code, codigo rrpp, codigo de vendedor, codigo del vendedor,
  seller, promoter, rrpp, relaciones publicas, vendedor, promotor, seller email, promoter email,
  seller name, promoter name, email partenaire de vente, affiliate, afiliado, referral code,
  tracking link, promo code, discount code, order discount code, coupon code, coupon, coupons,
  voucher, codigo promocional, codigo de descuento, cupon, vale de compra, code promo`;

/** The headers that each field goes by, the likeliest first. Earlier fields choose first. */
const SYNONYMS = {
  status: STATUS,
  secondStatus: STATUS,
  order: `order id, order number, order no, order, order code, order reference, order ref, pedido,
    numero de pedido, numero del pedido, no de pedido, n de pedido, no pedido, n pedido, num pedido,
    id de pedido, id del pedido, id pedido, codigo del pedido, codigo de pedido, orden,
    numero de orden, localizador, numero commande, numero de commande, commande, bestellnr,
    bestellnummer, ordine n, booking id, booking reference, transaction id, payment id, reference,
    referencia, public id, name, id`,
  line: `line id, line item id, ticket id, attendee id, attendee no, attendee number, attendee,
    position id, ticket reference, ticket number, ticket no, guest id, api id, sale id, line,
    id de posicion, id de entrada, id de la entrada, id entrada, numero de entrada, no de entrada,
    n de entrada, no de asistente, n de asistente, id de linea, linea, teilnehmernr, public id`,
  addOnTo: 'add on to position id, complemento de la posicion id, complemento a la posicion id',
  date: `order date, purchase date, date of order, date purchased, date of purchase, sale date,
    booking date, transaction date, ticket created date, purchased at, ordered at, sold at,
    created at, created date, date created, created, fecha del pedido, fecha de pedido,
    fecha pedido, fecha de compra, fecha compra, fecha de venta, fecha venta, fecha de creacion,
    date achat, date d achat, date commande, date de commande, bestelldatum, data ordine,
    data dell ordine, date, date time, date and time, timestamp, fecha, fecha y hora, fecha hora,
    datum, data, paid at, payment date, fecha de pago, order time, time`,
  time: `order time, purchase time, hora del pedido, hora de pedido, hora de compra, hora de venta,
    heure commande, time, hora, heure, uhrzeit`,
  event: `event name, event title, event, listing name, nombre del evento, evento, evenement,
    nom de l evenement, veranstaltung`,
  eventDate: `event start date, event date, event start, fecha del evento, fecha evento,
    fecha de inicio del evento, debut`,
  ticketType: `ticket type, ticket types, ticket type name, ticket name, ticket class, ticket tier,
    tipo de entrada, tipo entrada, tipo de boleto, tipo de ticket, nom du tarif, ticketart,
    tipologia biglietto, item type, product name, product, products, lineitem name, order items,
    item name, item, ticket, entrada, boleto, producto, articulo, tarifa, tarif, billet, tickets,
    entradas, boletos, type, tipo`,
  variation: 'variation, variant, variacion, variante',
  quantity: `ticket quantity, quantity, qty, quantity sold, lineitem quantity, tickets purchased,
    tickets sold, valid tickets, number of tickets, no of tickets, items sold, tickets, cantidad,
    cant, unidades, uds, entradas, boletos, numero de entradas, no de entradas, no entradas,
    n entradas, cantidad de entradas, quantite, anzahl, quantita, positions, posiciones`,
  amount: `${LINE_TOTAL}, gross sales, total gross, total paid, amount paid, gross, amount, total,
    total amount, total price, price paid, importe, importe total, total pagado, importe pagado,
    precio total, ventas brutas, monto, montant ttc, montant, gesamtzahlungsbetrag,
    betrag, totale pagato, totale, ${ORDER_TOTAL}, paid, pagado, net sales, ventas netas, subtotal,
    revenue`,
  unitPrice: `unit price, ticket price, price per ticket, lineitem price, item price,
    precio unitario, precio por entrada, precio de la entrada, precio unidad, prix unitaire,
    ${VAGUE_PRICE}`,
  fee: `${WHOLE_FEE}, eventbrite service fee, service fee, booking fee, booking fees, payg fees,
    gastos de gestion, gastos, comision, comisiones, cargo por servicio, frais, ${PROCESSING_FEE}`,
  secondFee: PROCESSING_FEE,
  feeCurrency: 'fee currency, converted currency',
  refund: `refunded amount, amount refunded, refund amount, total refunded, refunds, refund,
    importe reembolsado, importe devuelto, reembolso, reembolsos, devolucion, devoluciones,
    montant rembourse, ${REFUNDED_FLAG}`,
  refundedTickets: `refunded tickets, tickets refunded, refunded quantity, entradas reembolsadas,
    entradas devueltas`,
  currency: 'currency, currency code, moneda, divisa, devise, wahrung, valuta',
  seller: SELLER,
  secondSeller: SELLER,
  source: 'utm source, source, traffic source, origen, fuente, procedencia',
  province: `province, buyer province, billing province name, billing province, purchaser state,
    buyer state, home state, billing state, provincia, region, state, estado, estado 2`,
  device: 'device, device type, dispositivo',
  holderName: `holder name, holder, attendee name, ticket full name, full name, attendee,
    nombre del titular, titular, nombre completo, nombre y apellidos, asistente, ${FIRST_NAME},
    billing name, buyer name, buyer, customer name, customer, comprador, cliente`,
  holderSurname: `attendee last name, attendee surname, apellidos del asistente, last name, surname,
    family name, apellidos, apellido, nom, nachname, cognome, buyer last name,
    apellidos del comprador`,
  holderEmail: `holder email, attendee email, ticket email, correo del titular, email del titular,
    correo electronico del asistente, email, email address, correo electronico, correo, buyer email,
    customer email`,
  barcode: `barcode, barcode number, barcode no, ticket secret, qr code, qr code url, qr,
    ticket code, codigo de barras, numero de codigo de barras, codigo qr, codigo de entrada,
    codigo de la entrada, code barres`,
};

export const synonyms = Object.fromEntries(
  Object.entries(SYNONYMS).map(([field, list]) => [field, terms(list)]),
);

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));
const NOTE = /^(.*?)(?:[([]\s*(?:in |en )?(\p{L}{3}|\p{Sc})\s*[)\]]| ([A-Z]{3})|(\p{Sc}))$/u;

/** "Total (EUR)" → `{term: 'total', currency: 'EUR'}`; "Created (UTC)" → `{term, isUtc: true}`. */
export function readHeader(header) {
  const text = tidy(header, 200);
  const [, name, ...notes] = NOTE.exec(text) ?? [];
  const note = notes.find(Boolean)?.toUpperCase();
  if (note === 'UTC' || note === 'GMT') return { term: termKey(name), isUtc: true };
  if (note?.length === 1 || CURRENCIES.has(note)) return { term: termKey(name), currency: note };
  return { term: termKey(text) };
}

const among = (list) => {
  const known = new Set(terms(list));
  return (header) => known.has(readHeader(header).term);
};

export const isKnownHeader = among(Object.values(SYNONYMS).join());
export const headerSays = {
  orderTotal: among(ORDER_TOTAL),
  lineTotal: among(LINE_TOTAL),
  vaguePrice: among(VAGUE_PRICE),
  wholeFee: among(WHOLE_FEE),
  firstName: among(FIRST_NAME),
  cancelled: among(CANCELLED_FLAG),
  refunded: among(REFUNDED_FLAG),
  paid: among(PAID_FLAG),
};
