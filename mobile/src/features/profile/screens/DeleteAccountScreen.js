import { useDispatch } from 'react-redux';
import { object } from 'yup';

import {
  confirm,
  FormScreen,
  Row,
  RowGroup,
  SubmitButton,
  useSubmitForm,
} from '../../../components';
import { signOut } from '../../../store/sessionActions';
import { sessionEnded } from '../../../store/sessionSlice';
import { passwordRule } from '../../../utils/rules';
import { DELETED_NOTICE } from '../../auth';
import { useDeleteAccountMutation } from '../accountApi';
import CurrentPasswordField from '../components/CurrentPasswordField';

const schema = object({ currentPassword: passwordRule() });

const DeleteAccountScreen = () => {
  const dispatch = useDispatch();
  const [deleteAccount] = useDeleteAccountMutation();
  const form = useSubmitForm({
    schema,
    defaultValues: { currentPassword: '' },
    onSubmit: async (values) => {
      const confirmed = await confirm({
        title: 'Delete your account?',
        message: 'This cannot be undone.',
        action: 'Delete',
        danger: true,
      });
      if (!confirmed) return;
      await deleteAccount(values).unwrap();
      await dispatch(signOut());
      dispatch(sessionEnded(DELETED_NOTICE));
    },
  });
  return (
    <FormScreen title="Delete account">
      <RowGroup>
        <Row
          icon="account-remove"
          title="What goes"
          subtitle="Your name, email, password and devices, and your place in every organization."
        />
        <Row
          icon="book-open-variant"
          title="What stays"
          subtitle="Your sales stay in each organization's books, without your name. Tickets stay valid."
        />
      </RowGroup>
      <CurrentPasswordField form={form} last />
      <SubmitButton form={form} kind="danger" label="Delete my account" />
    </FormScreen>
  );
};

export default DeleteAccountScreen;
