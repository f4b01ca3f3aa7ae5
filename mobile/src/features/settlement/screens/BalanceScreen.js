import { t } from '@event-sales/core/language';
import { EMPTY_BALANCE, isReopened } from '@event-sales/core/settlement';

import {
  Button,
  EventStateNote,
  IconButton,
  Notice,
  QueryView,
  Screen,
  shareOrCopy,
  useSheet,
} from '../../../components';
import { useOffline, useRefetchOnChange } from '../../../sync';
import { nameOf } from '../../../utils/people';
import BalanceHero from '../components/BalanceHero';
import History from '../components/History';
import PaymentSheet from '../components/PaymentSheet';
import TermsRow from '../components/TermsRow';
import WhichNamesake from '../components/WhichNamesake';
import { useRightsOver } from '../rights';
import { useBalanceHistoryQuery, useSettlement } from '../settlementApi';
import { balanceAsText } from '../wording';

const Standing = ({ event, balance, isLive }) => {
  const { isOwn, mayPay, maySetTerms } = useRightsOver(event)(balance);
  const payment = useSheet();
  const offline = useOffline();
  return (
    <>
      <EventStateNote event={event} />
      <WhichNamesake event={event} balance={balance} />
      <BalanceHero event={event} balance={balance} isOwn={isOwn} isLive={isLive} />
      {isReopened(balance) && (
        <Notice tone="warning" icon="lock-open-variant">
          {t('This balance was settled. A sale, refund, void or change of terms has reopened it.')}
        </Notice>
      )}
      {mayPay && (
        <Button
          kind={balance.balanceCents === 0 ? 'secondary' : 'primary'}
          icon="hand-coin"
          label={t('Record a payment')}
          disabled={offline}
          onPress={() => payment.open()}
        />
      )}
      <TermsRow event={event} balance={balance} readOnly={!maySetTerms} />
      {payment.key > 0 && (
        <PaymentSheet key={payment.key} event={event} balance={balance} {...payment.props} />
      )}
    </>
  );
};

const BalanceScreen = ({ route }) => {
  const { eventId, membershipId } = route.params;
  const settlement = useSettlement(eventId);
  const historyQuery = useRefetchOnChange(
    useBalanceHistoryQuery({ eventId, membershipId }),
    eventId,
  );
  const [event, history] = [settlement.currentData, historyQuery.currentData];
  const rightsOver = useRightsOver(event);
  // A manager who has sold nothing is not in the settlement, but can be given terms.
  const balance =
    event?.items.find((one) => one.membershipId === membershipId) ??
    (event && history && { ...EMPTY_BALANCE, membershipId, displayName: history.displayName });

  return (
    <Screen
      title={balance ? nameOf(balance) : t('Balance')}
      subtitle={event?.name}
      onRefresh={() => Promise.all([settlement.refetch(), historyQuery.refetch()])}
      actions={
        balance &&
        history && (
          <IconButton
            icon="share-variant"
            label={t('Share as text')}
            onPress={() => shareOrCopy(balanceAsText(event, balance, history.payments))}
          />
        )
      }
    >
      <QueryView query={settlement} skeleton={[270, 52, 56]}>
        {() => (
          <>
            {balance && <Standing event={event} balance={balance} isLive={settlement.isLive} />}
            <QueryView query={historyQuery} skeleton={[56, 56]}>
              {() => (
                <History {...{ event, balance, history }} mayPay={rightsOver(balance).mayPay} />
              )}
            </QueryView>
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default BalanceScreen;
