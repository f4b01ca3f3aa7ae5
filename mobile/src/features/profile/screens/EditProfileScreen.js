import { StyleSheet, View } from 'react-native';
import { useWatch } from 'react-hook-form';
import { object } from 'yup';

import { useProfile, useUpdateProfileMutation } from '../../../api/profileApi';
import { Avatar, FormScreen, Row, RowGroup, SubmitButton, TextField } from '../../../components';
import { space } from '../../../theme';
import { requiredText } from '../../../utils/rules';
import { useSettingForm } from '../useSettingForm';

const schema = object({ displayName: requiredText('Enter your name') });

const EditProfileScreen = ({ navigation }) => {
  const { displayName = '', email } = useProfile() ?? {};
  const [update] = useUpdateProfileMutation();
  const form = useSettingForm({
    schema,
    values: { displayName },
    save: (changes) =>
      update(changes)
        .unwrap()
        .then(() => 'Name saved'),
  });
  return (
    <FormScreen title="Edit profile">
      <View style={styles.avatar}>
        <Avatar name={useWatch({ control: form.control, name: 'displayName' })} size={88} />
      </View>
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

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', paddingTop: space.sm },
});

export default EditProfileScreen;
