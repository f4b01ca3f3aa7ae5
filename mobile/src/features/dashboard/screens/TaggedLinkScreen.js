import { salesAreOver } from '@event-sales/core/availability';
import { t } from '@event-sales/core/language';
import { limits } from '@event-sales/core/limits';
import { useState } from 'react';

import {
  EmptyState,
  EventStateNote,
  Field,
  FormScreen,
  Input,
  SharedLink,
  Text,
} from '../../../components';
import { useLiveDashboard, useOffline } from '../../../sync';
import { shopLink } from '../../../utils/shopLink';
import EventView from '../components/EventView';

const LinkMaker = ({ shopUrl }) => {
  const [typed, setTyped] = useState('');
  const source = typed.trim().replace(/\s+/g, ' ');
  const link = source && shopLink(shopUrl, 'source', source);
  return (
    <>
      <Field
        label={t('Source')}
        hint={t('Where you will put the link, such as Instagram or Newsletter')}
      >
        <Input
          aria-label={t('Source')}
          maxLength={limits.nameLength}
          autoCorrect={false}
          returnKeyType="done"
          value={typed}
          onChangeText={setTyped}
        />
      </Field>
      {!!link && (
        <SharedLink link={link} codeLabel={t('QR code of the link for {source}', { source })} />
      )}
      <Text variant="caption" tone="muted">
        {t('Your shop must report the link’s source with each sale. No visitor is tracked.')}
      </Text>
    </>
  );
};

const TaggedLinkScreen = ({ navigation, route }) => {
  const { eventId } = route.params;
  const query = useLiveDashboard(eventId);
  const offline = useOffline();
  const content = (event) => {
    if (salesAreOver(event)) return null;
    if (event.shopUrl) return <LinkMaker shopUrl={event.shopUrl} />;
    const edit = () => navigation.navigate('EventEditor', { eventId });
    return (
      <EmptyState
        icon="link-variant-off"
        title={t('This event has no shop address')}
        message={t('A tagged link leads to the event’s page in your shop.')}
        action={
          event.ownSales
            ? undefined
            : { label: t('Add the address'), disabled: offline, onPress: edit }
        }
      />
    );
  };
  return (
    <FormScreen title={t('Tagged link')} subtitle={query.currentData?.name}>
      <EventStateNote event={query.currentData} />
      <EventView query={query} skeleton={[76, 240]}>
        {content}
      </EventView>
    </FormScreen>
  );
};

export default TaggedLinkScreen;
