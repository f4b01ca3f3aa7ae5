import { Notice, OnlineButton } from '../../../components';
import { useCancelEmailChangeMutation } from '../identityApi';

const PendingEmail = ({ email }) => {
  const [cancel] = useCancelEmailChangeMutation();
  return (
    <>
      <Notice icon="email-fast-outline">{`To switch to ${email}, open the link sent there.`}</Notice>
      <OnlineButton
        compact
        kind="quiet"
        label="Cancel the change"
        run={() => cancel().unwrap()}
        done="Your email stays as it is"
      />
    </>
  );
};

export default PendingEmail;
