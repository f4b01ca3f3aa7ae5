import { t, worded } from '@event-sales/core/language';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { membershipsAs, useProfile } from '../../../api/profileApi';
import { IconButton, Screen, SearchBox, Segment } from '../../../components';
import { useOffline } from '../../../sync';
import { space } from '../../../theme';
import { useThrottled } from '../../../utils/useThrottled';
import AllEvents from '../components/AllEvents';
import FoundEvents from '../components/FoundEvents';

const PERIODS = [
  worded({ value: 'upcoming', label: () => t('Upcoming') }),
  worded({ value: 'past', label: () => t('Past') }),
];
const BETWEEN_SEARCHES_MS = 300;

const EventsScreen = ({ navigation, route }) => {
  const profile = useProfile();
  const offline = useOffline();
  const createdId = route.params?.created;
  const [chosenWhen, setWhen] = useState('upcoming');
  // Null while the search is closed.
  const [chosenSearch, setSearch] = useState(null);
  const [when, typed] = createdId ? ['upcoming', null] : [chosenWhen, chosenSearch];
  const search = useThrottled(typed?.trim() ?? '', BETWEEN_SEARCHES_MS);

  const show = (nextWhen, nextSearch = typed) => {
    setWhen(nextWhen);
    setSearch(nextSearch);
    if (createdId) navigation.setParams({ created: undefined });
  };
  const create =
    membershipsAs(profile, 'organizer', 'promoter').length > 0
      ? { icon: 'plus', disabled: offline, onPress: () => navigation.navigate('EventEditor') }
      : undefined;
  const periods = (
    <Segment label={t('Events to show')} options={PERIODS} value={when} onChange={show} />
  );

  return (
    <Screen
      title={t('Events')}
      scroll={false}
      actions={
        <>
          {typed === null ? (
            <IconButton icon="magnify" label={t('Search')} onPress={() => show(when, '')} />
          ) : (
            <IconButton
              icon="close"
              label={t('Close the search')}
              onPress={() => show(when, null)}
            />
          )}
          {create && <IconButton {...create} kind="accent" label={t('New event')} />}
        </>
      }
    >
      {typed !== null && (
        <View style={styles.search}>
          <SearchBox autoFocus label={t('Search events')} value={typed} onChange={setSearch} />
        </View>
      )}
      {search ? (
        <FoundEvents when={when} search={search} header={periods} onWhen={show} />
      ) : (
        <AllEvents when={when} header={periods} create={create} createdId={createdId} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingTop: space.lg } });

export default EventsScreen;
