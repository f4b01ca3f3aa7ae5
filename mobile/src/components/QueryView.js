import { t } from '@event-sales/core/language';

import { useFreshness } from '../sync';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

const QueryView = ({ query, skeleton, children }) => {
  useFreshness(query);
  if (query.currentData !== undefined) return children(query.currentData);
  if (query.isError) {
    const title = query.totals && t('The details are not on this phone yet');
    return <ErrorState error={query.error} title={title} onRetry={query.refetch} />;
  }
  return <Skeleton blocks={skeleton} />;
};

export default QueryView;
