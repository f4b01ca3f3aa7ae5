import { useFreshness } from '../sync';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

const QueryView = ({ query, skeleton, children }) => {
  useFreshness(query);
  if (query.currentData !== undefined) return children(query.currentData);
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <Skeleton blocks={skeleton} />;
};

export default QueryView;
