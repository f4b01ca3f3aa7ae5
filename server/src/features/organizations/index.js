export { asRole } from './queries.js';
