import { useNavigation } from '@react-navigation/native';

import { toast, useLeaveGuard, useSubmitForm } from '../../components';

/** A form that fills a screen. `save` resolves to the words to toast, and the screen closes. */
export const useSettingForm = ({ save, ...options }) => {
  const navigation = useNavigation();
  const form = useSubmitForm({
    ...options,
    onSubmit: async (values) => {
      toast(await save(values));
      release();
      navigation.goBack();
    },
  });
  const release = useLeaveGuard(form.dirty);
  return form;
};
