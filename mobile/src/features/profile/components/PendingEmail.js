import { t } from '@event-sales/core/language';

import { Notice, OnlineButton } from '../../../components';
import { useCancelEmailChangeMutation } from '../identityApi';

const PendingEmail = ({ email }) => {
  const [cancel] = useCancelEmailChangeMutation();
  return (
    <>
      <Notice icon="email-fast-outline">
        {t('To switch to {email}, open the link sent there.', { email })}
      </Notice>
      <OnlineButton
        compact
        kind="quiet"
        label={t('Cancel the change')}
        run={() => cancel().unwrap()}
        done={t('Your email stays as it is')}
      />
    </>
  );
};

export default PendingEmail;
