import { addEndpoint } from '../api/api';
import { addSource, shapes } from './sources';
import { useKeptLive } from './useKeptLive';

const eventIdOf = (arg) => (typeof arg === 'object' ? arg?.eventId : arg);

const providesTags = (_reply, _error, arg) => [{ type: 'Event', id: eventIdOf(arg) }];

/**
 * Declares an endpoint whose reply is one event's `{ id, seq, … }`, and gives its hook. The hook
 * takes the event's id, or an object with an `eventId`, and is skipped without one.
 *
 * `merge(reply, changes)` adds sales to it. `sharedWithRow` may list the fields that a row of the
 * Events list has too. The rest is the toolkit's definition.
 */
export const liveQuery = (name, { merge, sharedWithRow, ...definition }) => {
  const endpoint = addEndpoint(name, (build) => build.query({ providesTags, ...definition }));
  const source = addSource({ endpoint, shape: shapes.whole, merge, sharedWithRow });
  return function useLiveQuery(arg) {
    const eventId = eventIdOf(arg);
    return useKeptLive(source, arg, [eventId], endpoint.useQuery(arg, { skip: !eventId }));
  };
};
