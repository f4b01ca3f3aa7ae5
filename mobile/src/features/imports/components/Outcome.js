import { useNavigation } from '@react-navigation/native';

import { Button, Notice, OfflineNote, OnlineButton, Row, RowGroup } from '../../../components';
import { useUndoImportMutation } from '../importsApi';
import { whoAndWhen } from '../wording';
import Changes from './Changes';
import Progress from './Progress';

const NOTICES = {
  running: ['accent', 'These sales are being imported.'],
  undoing: ['warning', 'These sales are being withdrawn.'],
  done: ['good', 'These sales are in your figures.'],
  undone: ['warning', 'This import was undone. The file can be imported again.'],
  failed: [
    'error',
    'This import could not be finished, so it added nothing. Choose the file again.',
  ],
};

const Outcome = ({ record, event }) => {
  const navigation = useNavigation();
  const [undo] = useUndoImportMutation();
  const { status, preview } = record;
  const [tone, notice] = NOTICES[record.undoing ? 'undoing' : status];
  const hasRefunded = preview.refundedTickets + preview.refundedCents > 0;
  return (
    <>
      <Notice tone={tone}>{notice}</Notice>
      {status !== 'failed' && (
        <Changes preview={preview} event={event}>
          <Progress record={record} />
        </Changes>
      )}
      {status === 'done' && (
        <Button
          label="See the dashboard"
          onPress={() => navigation.popTo('Dashboard', { eventId: event.id })}
        />
      )}
      <RowGroup>
        {record.importedAt && (
          <Row
            icon="file-import"
            title="Confirmed"
            subtitle={whoAndWhen(record.importedBy, record.importedAt, event)}
          />
        )}
        {record.undoneAt && (
          <Row
            icon="undo"
            title="Undone"
            subtitle={whoAndWhen(record.undoneBy, record.undoneAt, event)}
          />
        )}
      </RowGroup>
      {status === 'done' && (
        <>
          <OnlineButton
            label="Undo this import"
            question={{
              title: 'Undo this import?',
              message: hasRefunded
                ? 'The sales that it added leave every figure, and their tickets stop admitting. Its refunds of earlier sales stay.'
                : 'The sales that it added leave every figure, and their tickets stop admitting.',
              action: 'Undo',
            }}
            run={() => undo(record.id).unwrap()}
          />
          <OfflineNote />
        </>
      )}
    </>
  );
};

export default Outcome;
