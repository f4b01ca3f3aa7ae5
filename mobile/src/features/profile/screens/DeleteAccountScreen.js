import { t } from '@event-sales/core/language';
import { useDispatch, useSelector } from 'react-redux';
import { object } from 'yup';

import { useProfileQuery } from '../../../api/profileApi';
import {
  confirm,
  FormScreen,
  QueryView,
  Row,
  RowGroup,
  SubmitButton,
  useSubmitForm,
} from '../../../components';
import { passwordRule } from '../../../utils/rules';
import { deleteAccount } from '../../auth';
import { useDeleteAccountMutation } from '../accountApi';
import CurrentPasswordField from '../components/CurrentPasswordField';
import SoleOrganizer from '../components/SoleOrganizer';

const schema = object({ currentPassword: passwordRule() });

const DeletionForm = () => {
  const dispatch = useDispatch();
  const owner = useSelector(({ session }) => session.owner);
  const [send] = useDeleteAccountMutation();
  const form = useSubmitForm({
    schema,
    defaultValues: { currentPassword: '' },
    onSubmit: async (values) => {
      const confirmed = await confirm({
        title: t('Delete your account?'),
        message: t('This cannot be undone.'),
        action: t('Delete'),
        danger: true,
      });
      if (!confirmed) return;
      await dispatch(deleteAccount(owner, () => send(values).unwrap()));
    },
  });
  return (
    <>
      <RowGroup>
        <Row
          icon="account-remove"
          title={t('What goes')}
          subtitle={t(
            'Your name, email, password and devices, and your place in every organization.',
          )}
        />
        <Row
          icon="book-open-variant"
          title={t('What stays')}
          subtitle={t(
            "Your sales stay in each organization's books, without your name. Tickets stay valid.",
          )}
        />
      </RowGroup>
      <CurrentPasswordField form={form} last />
      <SubmitButton form={form} kind="danger" label={t('Delete my account')} />
    </>
  );
};

const DeleteAccountScreen = () => (
  <FormScreen title={t('Delete account')}>
    <QueryView query={useProfileQuery()} skeleton={[56, 56, 76]}>
      {({ memberships }) => {
        const held = memberships.filter(({ soleOrganizer }) => soleOrganizer);
        if (held.length === 0) return <DeletionForm />;
        return held.map(({ id, organizationName }) => (
          <SoleOrganizer key={id} organizationName={organizationName} />
        ));
      }}
    </QueryView>
  </FormScreen>
);

export default DeleteAccountScreen;
