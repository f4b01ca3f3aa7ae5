import { t } from '@event-sales/core/language';
import { useNavigation } from '@react-navigation/native';
import { object } from 'yup';

import { Sheet, SubmitButton, TextField, useSubmitForm } from '../../../components';
import { parseLink } from '../links';
import { parsedBy } from '../serverAddress';

const schema = object({ link: parsedBy(parseLink) });

const PasteLinkSheet = ({ title, hint, visible, onClose }) => {
  const navigation = useNavigation();
  const form = useSubmitForm({
    schema,
    defaultValues: { link: '' },
    onSubmit: ({ link }) => {
      const { screen, params } = parseLink(link);
      onClose();
      navigation.navigate(screen, params);
    },
  });
  return (
    <Sheet visible={visible} title={title} onClose={onClose} onClosed={() => form.reset()}>
      <TextField form={form} name="link" label={t('Link')} kind="url" hint={hint} last />
      <SubmitButton form={form} label={t('Continue')} />
    </Sheet>
  );
};

export default PasteLinkSheet;
