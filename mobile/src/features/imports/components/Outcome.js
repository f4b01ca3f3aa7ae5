import { t, worded } from '@event-sales/core/language';
import { useNavigation } from '@react-navigation/native';

import { Button, Notice, OfflineNote, OnlineButton, Row, RowGroup } from '../../../components';
import { useUndoImportMutation } from '../importsApi';
import { whoAndWhen } from '../wording';
import Changes from './Changes';
import Progress from './Progress';

const NOTICES = {
  running: worded({ tone: 'accent', message: () => t('These sales are being imported.') }),
  undoing: worded({ tone: 'warning', message: () => t('These sales are being withdrawn.') }),
  done: worded({ tone: 'good', message: () => t('These sales are in your figures.') }),
  undone: worded({
    tone: 'warning',
    message: () => t('This import was undone. The file can be imported again.'),
  }),
  failed: worded({
    tone: 'error',
    message: () =>
      t('This import could not be finished, so it added nothing. Choose the file again.'),
  }),
};

const Outcome = ({ record, event }) => {
  const navigation = useNavigation();
  const [undo] = useUndoImportMutation();
  const { status, preview } = record;
  const { tone, message } = NOTICES[record.undoing ? 'undoing' : status];
  const hasRefunded = preview.refundedTickets + preview.refundedCents > 0;
  return (
    <>
      <Notice tone={tone}>{message}</Notice>
      {status !== 'failed' && (
        <Changes preview={preview} event={event}>
          <Progress record={record} />
        </Changes>
      )}
      {status === 'done' && (
        <Button
          label={t('See the dashboard')}
          onPress={() => navigation.popTo('Dashboard', { eventId: event.id })}
        />
      )}
      <RowGroup>
        {record.importedAt && (
          <Row
            icon="file-import"
            title={t('Confirmed')}
            subtitle={whoAndWhen(record.importedBy, record.importedAt, event)}
          />
        )}
        {record.undoneAt && (
          <Row
            icon="undo"
            title={t('Undone|an import')}
            subtitle={whoAndWhen(record.undoneBy, record.undoneAt, event)}
          />
        )}
      </RowGroup>
      {status === 'done' && (
        <>
          <OnlineButton
            label={t('Undo this import')}
            question={{
              title: t('Undo this import?'),
              message: hasRefunded
                ? t(
                    'The sales that it added leave every figure, and their tickets stop admitting. Its refunds of earlier sales stay.',
                  )
                : t(
                    'The sales that it added leave every figure, and their tickets stop admitting.',
                  ),
              action: t('Undo'),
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
