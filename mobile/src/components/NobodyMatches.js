import { t } from '@event-sales/core/language';

import EmptyState from './EmptyState';

/** For a search among people that finds none. */
const NobodyMatches = ({ advice = t('Try fewer letters.') }) => (
  <EmptyState icon="account-search" title={t('Nobody matches')} message={advice} />
);

export default NobodyMatches;
