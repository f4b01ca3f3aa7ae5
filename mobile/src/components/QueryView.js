import { isRefusal } from '../api/errors';
import ErrorState from './ErrorState';
import { useFreshness } from './freshness';
import Skeleton from './Skeleton';

/** What a query has to show. Cached data wins, unless the server has since withdrawn it. */
export const shownData = (query) => (isRefusal(query.error) ? undefined : query.currentData);

const QueryView = ({ query, skeleton, children }) => {
  useFreshness(query);
  const data = shownData(query);
  if (data !== undefined) return children(data);
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <Skeleton blocks={skeleton} />;
};

export default QueryView;
