export {
  eventColumns,
  eventFields,
  findEvent,
  findManagedEvent,
  lockManagedEvent,
  updateRow,
} from './event.js';
