import { t } from '@event-sales/core/language';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { attempt, Button, Notice, OfflineNote, PickerSheet } from '../../../components';
import { useOffline } from '../../../sync';
import {
  useConfirmImportMutation,
  useCorrectImportMutation,
  useDiscardImportMutation,
} from '../importsApi';
import Changes from './Changes';
import Problems from './Problems';
import Question from './Question';
import Reading from './Reading';

const changesSomething = (preview) =>
  ['newTickets', 'newCents', 'alreadyRefundedTickets', 'refundedTickets', 'refundedCents'].some(
    (figure) => preview[figure] > 0,
  );

/** The server lets go of a file as soon as its preview is left unconfirmed. */
const useDiscardOnLeave = (id, isUnconfirmed) => {
  const navigation = useNavigation();
  const [discard] = useDiscardImportMutation();
  useEffect(() => {
    if (!isUnconfirmed) return undefined;
    return navigation.addListener('beforeRemove', () => discard(id));
  }, [navigation, discard, id, isUnconfirmed]);
};

const Draft = ({ record, event }) => {
  const { id, preview, questions, problems, ready } = record;
  const [confirmImport, confirming] = useConfirmImportMutation();
  const [correctImport, correcting] = useCorrectImportMutation();
  const [picker, setPicker] = useState({ visible: false, title: '', options: [] });
  useDiscardOnLeave(id, confirming.isUninitialized);

  const offline = useOffline();
  const busy = confirming.isLoading || correcting.isLoading;
  const correct = (corrections) => attempt(correctImport({ id, ...corrections }).unwrap());
  const controls = {
    disabled: offline || busy,
    answer: (question, value) => correct({ answers: { [question]: value } }),
    mapColumn: (field, header) => correct({ mapping: { [field]: header } }),
    pick: (sheet) => setPicker({ ...sheet, visible: true }),
  };

  return (
    <>
      {questions.map((question) => (
        <Question key={question.id} question={question} samples={record.samples} {...controls} />
      ))}
      {questions.length === 0 && <Changes preview={preview} event={event} />}
      {problems.length > 0 && <Problems record={record} {...controls} />}
      {confirming.error && <Notice tone="error">{confirming.error.message}</Notice>}
      {ready && !busy && !changesSomething(preview) ? (
        <Notice tone="good">
          {t('This file changes nothing, so there is nothing to import.')}
        </Notice>
      ) : (
        <Button
          label={correcting.isLoading ? t('Reading the file again') : t('Import')}
          busy={busy}
          disabled={offline || !(ready || busy)}
          onPress={() => confirmImport(id)}
        />
      )}
      <OfflineNote />
      <Reading record={record} {...controls} />
      <PickerSheet {...picker} onClose={() => setPicker({ ...picker, visible: false })} />
    </>
  );
};

export default Draft;
