import { t } from '@event-sales/core/language';
import { limits } from '@event-sales/core/limits';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EventStateNote, Notice, Row, SearchBox } from '../../../components';
import { hidesMoney, KeepAwake } from '../../../services/display';
import { useScannerKeys } from '../../../services/keyboardScanner';
import { useOffline } from '../../../sync';
import { space } from '../../../theme';
import { useAfterPause } from '../../../utils/useAfterPause';
import { holderOf, OrderList, useHasOrders } from '../../tickets';
import Viewfinder from './Viewfinder';

// Two tickets held up together must be seen as two verdicts.
const NEXT_SCAN_AFTER_MS = 1000;

// The queue can see this screen.
const hideMoney = () => {
  hidesMoney.set(true);
  return () => hidesMoney.set(false);
};

/** The camera, and one field for a name, a typed code or a keyboard-style scanner. */
const DoorDesk = ({ event, door, typed, onType, isChoosing, onParty }) => {
  const offline = useOffline();
  const hasOrders = useHasOrders(event.id);
  const settled = useAfterPause(typed.trim());
  const search = typed.trim() && settled;
  const field = useRef(null);
  useFocusEffect(hideMoney);
  const isFocused = useIsFocused();
  useScannerKeys(field, isFocused && !isChoosing);
  const { verdict, lastAdmitted } = door;

  const isReady = () =>
    !isChoosing &&
    (!verdict || (!!verdict.admits && Date.now() - verdict.shownAt >= NEXT_SCAN_AFTER_MS));

  // A scanner types faster than the screen draws, so the text is taken from the field itself.
  const submit = ({ nativeEvent }) => {
    const code = nativeEvent.text.trim();
    if (!code) return;
    onType('');
    door.admit({ code }, async () => {
      const isName = await hasOrders(code);
      if (isName) onType(code);
      return isName;
    });
  };

  return (
    <>
      {isFocused && <KeepAwake />}
      <View style={styles.top}>
        <EventStateNote event={event} />
        {offline && (
          <Notice tone="error" icon="wifi-off">
            {t('The door needs a connection. Nobody can be admitted until it is back.')}
          </Notice>
        )}
        <SearchBox
          ref={field}
          label={t('Name or code')}
          maxLength={limits.codeLength}
          enterKeyHint="go"
          submitBehavior="submit"
          blurOnSubmit={false}
          value={typed}
          onChange={onType}
          onSubmitEditing={submit}
        />
      </View>
      <Viewfinder folded={!!search} isReady={isReady} onCode={(code) => door.admit({ code })} />
      {!!search && <OrderList atDoor event={event} search={search} onOpen={onParty} />}
      {!search && lastAdmitted && (
        <View style={styles.last}>
          <Row
            icon="check"
            tone="good"
            title={holderOf(lastAdmitted.order)}
            subtitle={t('Last admitted here')}
            right={
              <Button
                compact
                kind="secondary"
                label={t('Undo')}
                aria-label={t('Undo the last admission')}
                disabled={offline}
                onPress={() => door.undo(lastAdmitted)}
              />
            }
          />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  top: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.lg },
  last: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});

export default DoorDesk;
