export { checkIn, order } from './order-schemas.js';
export { readOrder, readOrders, searchOrders, ticketsWithCode } from './orders.js';
