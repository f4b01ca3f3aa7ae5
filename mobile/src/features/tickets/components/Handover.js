import { t } from '@event-sales/core/language';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { attempt, Button, OnlineButton, toast } from '../../../components';
import { copyText } from '../../../services/clipboard';
import { sharePictures } from '../../../services/pictures';
import { space } from '../../../theme';
import { useMailOptionQuery, useMailOrderMutation } from '../ticketsApi';
import { describeCodes } from '../wording';
import TicketPicture from './TicketPicture';

const MailButton = ({ eventId, order }) => {
  const [mailOrder] = useMailOrderMutation();
  const send = async () => {
    const { mailed } = await mailOrder({ eventId, orderId: order.id }).unwrap();
    if (mailed === false)
      toast(t('The mail server refused it. Share the tickets instead.'), 'error');
    else
      toast(
        mailed
          ? t('Sent to {email}', { email: order.holderEmail })
          : t('The mail is still on its way'),
      );
  };
  return (
    !!useMailOptionQuery().data?.mail && (
      <OnlineButton
        compact
        kind="secondary"
        icon="email"
        label={t('Send by email')}
        style={styles.button}
        run={send}
      />
    )
  );
};

/** The pictures of an order's valid tickets, and the ways to get them to their holder. */
const Handover = ({ event, order }) => {
  const views = useRef({});
  const [drawing, setDrawing] = useState(false);
  const valid = order.tickets.filter(({ status }) => status === 'valid');
  const codes = valid.map(({ code }) => code);
  if (valid.length === 0 || event.status === 'cancelled') return null;

  const share = async () => {
    setDrawing(true);
    await attempt(sharePictures(codes.map((code) => ({ name: code, view: views.current[code] }))));
    setDrawing(false);
  };

  return (
    <>
      <Button icon="share-variant" label={t('Share')} busy={drawing} onPress={share} />
      <View style={styles.buttons}>
        <Button
          compact
          kind="secondary"
          icon="content-copy"
          label={t('Copy as text')}
          style={styles.button}
          onPress={() => attempt(copyText(describeCodes(event, order, codes)), t('Copied'))}
        />
        {!!order.holderEmail && <MailButton eventId={event.id} order={order} />}
      </View>
      {valid.map((ticket) => (
        <TicketPicture
          key={ticket.id}
          ref={(view) => {
            views.current[ticket.code] = view;
          }}
          event={event}
          order={order}
          code={ticket.code}
          place={order.tickets.indexOf(ticket) + 1}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});

export default Handover;
