export { readStatement } from './queries.js';
