export { price } from './ticket-types.js';
