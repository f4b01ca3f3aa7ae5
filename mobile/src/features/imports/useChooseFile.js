import { importLimits } from '@event-sales/core/imports';
import { t } from '@event-sales/core/language';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { pickDocument, watchDrops } from '../../services/documents';
import { useLatest } from '../../utils/useLatest';
import { useDiscardImportMutation, useUploadSalesMutation } from './importsApi';

const MOST_MEGABYTES = importLimits.fileBytes / 1024 ** 2;

/** Sends a picked or dropped file, and opens its preview. */
export const useChooseFile = (eventId) => {
  const navigation = useNavigation();
  const [upload] = useUploadSalesMutation();
  const [discard] = useDiscardImportMutation();
  const [{ busy = false, refusal }, setState] = useState({});

  const preview = async (chosen) => {
    try {
      const file = await chosen;
      if (!file) return;
      if (file.size > importLimits.fileBytes) {
        throw new Error(
          t('This file is over {most, number} MB. Export it in parts.', { most: MOST_MEGABYTES }),
        );
      }
      setState({ busy: true });
      const { id } = await file.lend((body) => upload({ eventId, name: file.name, body }).unwrap());
      setState({});
      if (navigation.isFocused()) navigation.navigate('Import', { eventId, importId: id });
      else discard(id);
    } catch (error) {
      setState({ refusal: error.message });
    }
  };

  const onDrop = useLatest(preview);
  const isWaiting = useIsFocused() && !busy;
  useEffect(() => (isWaiting ? watchDrops(onDrop) : undefined), [isWaiting, onDrop]);

  return { choose: () => preview(pickDocument()), busy, refusal };
};
