import { t, worded } from '@event-sales/core/language';

import { Row, useSheet } from '../../../components';
import { describeTerms } from '../wording';
import TermsSheet from './TermsSheet';

const TITLES = worded({
  own: () => t('Personal terms'),
  event: () => t("The event's terms"),
  none: () => t('Terms'),
});

/** The terms of a settlement's `event`, or of one `balance` in it. A tap edits them unless `readOnly`. */
const TermsRow = ({ event, balance, readOnly }) => {
  const sheet = useSheet();
  return (
    <>
      <Row
        icon="percent"
        title={balance ? TITLES[balance.terms] : t('Commission')}
        subtitle={describeTerms(balance ?? event.terms, event)}
        onPress={readOnly ? undefined : () => sheet.open()}
      />
      {sheet.key > 0 && (
        <TermsSheet key={sheet.key} event={event} balance={balance} {...sheet.props} />
      )}
    </>
  );
};

export default TermsRow;
