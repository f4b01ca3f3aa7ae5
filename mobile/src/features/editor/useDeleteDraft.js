import { t } from '@event-sales/core/language';
import { useNavigation } from '@react-navigation/native';

import { unlessGone } from '../../api/errors';
import { attempt, confirm } from '../../components';
import { useDeleteDraftMutation } from './editorApi';

/** A menu option that deletes the draft and returns to Events. */
export const useDeleteDraft = (eventId) => {
  const navigation = useNavigation();
  const [remove, { isLoading }] = useDeleteDraftMutation();
  return {
    icon: 'delete',
    tone: 'error',
    title: t('Delete draft'),
    disabled: isLoading,
    onPress: async () => {
      const confirmed = await confirm({
        title: t('Delete this draft?'),
        message: t('Its ticket types, images and quotas go with it. This cannot be undone.'),
        action: t('Delete draft'),
        cancel: t('Keep draft'),
        danger: true,
      });
      if (!confirmed) return;
      if (await attempt(remove(eventId).unwrap().catch(unlessGone), t('Draft deleted'))) {
        navigation.popTo('Events');
      }
    },
  };
};
