import { Row, useSheet } from '../../../components';
import { describeTerms } from '../wording';
import TermsSheet from './TermsSheet';

const TITLES = { own: 'Personal terms', event: "The event's terms", none: 'Terms' };

/** The terms of a settlement's `event`, or of one `balance` in it. A tap edits them unless `readOnly`. */
const TermsRow = ({ event, balance, readOnly }) => {
  const sheet = useSheet();
  return (
    <>
      <Row
        icon="percent"
        title={balance ? TITLES[balance.terms] : 'Commission'}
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
