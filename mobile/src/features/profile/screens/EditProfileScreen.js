import { t } from '@event-sales/core/language';
import { useWatch } from 'react-hook-form';
import { object } from 'yup';

import { useProfile, useUpdateProfileMutation } from '../../../api/profileApi';
import { FormScreen, Row, RowGroup, SubmitButton, TextField } from '../../../components';
import { requiredText } from '../../../utils/rules';
import PhotoEditor from '../components/PhotoEditor';
import { useSettingForm } from '../useSettingForm';

const schema = object({ displayName: requiredText(() => t('Enter your name')) });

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
        .then(() => t('Name saved')),
  });
  return (
    <FormScreen title={t('Edit profile')}>
      <PhotoEditor
        name={useWatch({ control: form.control, name: 'displayName' })}
        photoPath={photoPath}
      />
      <TextField
        form={form}
        name="displayName"
        label={t('Name')}
        hint={t('Your team sees it beside your sales')}
        kind="name"
        autoComplete="name"
        last
      />
      <SubmitButton form={form} label={t('Save')} />
      <RowGroup title={t('Signing in')}>
        <Row
          icon="email"
          title={t('Change email')}
          subtitle={email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
      </RowGroup>
    </FormScreen>
  );
};

export default EditProfileScreen;
