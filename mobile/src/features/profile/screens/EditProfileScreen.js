import { useWatch } from 'react-hook-form';
import { object } from 'yup';

import { useProfile, useUpdateProfileMutation } from '../../../api/profileApi';
import { FormScreen, Row, RowGroup, SubmitButton, TextField } from '../../../components';
import { requiredText } from '../../../utils/rules';
import PhotoEditor from '../components/PhotoEditor';
import { useSettingForm } from '../useSettingForm';

const schema = object({ displayName: requiredText('Enter your name') });

const EditProfileScreen = ({ navigation }) => {
  const { displayName = '', email, photoPath } = useProfile() ?? {};
  const [update] = useUpdateProfileMutation();
  const form = useSettingForm({
    schema,
    values: { displayName },
    resetOptions: { keepDirtyValues: true },
    save: (changes) =>
      update(changes)
        .unwrap()
        .then(() => 'Name saved'),
  });
  return (
    <FormScreen title="Edit profile">
      <PhotoEditor
        name={useWatch({ control: form.control, name: 'displayName' })}
        photoPath={photoPath}
      />
      <TextField
        form={form}
        name="displayName"
        label="Name"
        hint="Your team sees it beside your sales"
        kind="name"
        autoComplete="name"
        last
      />
      <SubmitButton form={form} label="Save" />
      <RowGroup title="Signing in">
        <Row
          icon="email"
          title="Change email"
          subtitle={email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
      </RowGroup>
    </FormScreen>
  );
};

export default EditProfileScreen;
