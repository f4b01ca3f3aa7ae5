export { withEarlier } from './earlier.js';
export { earlierEvent } from './schemas.js';
