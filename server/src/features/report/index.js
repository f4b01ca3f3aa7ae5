export { readReport } from './queries.js';
