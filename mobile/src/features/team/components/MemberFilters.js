import { t } from '@event-sales/core/language';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Chips,
  IconButton,
  PickerSheet,
  SearchBox,
  Text,
  useEventOptions,
} from '../../../components';
import { inline, space } from '../../../theme';
import { joined } from '../../../utils/lists';
import { describeDates, monthDates, SCOPES, SORTS } from '../memberFilters';
import DatesSheet from './DatesSheet';

const EventChoice = ({ organizationId, onChoose, ...sheet }) => {
  const options = useEventOptions(sheet.visible).filter(
    (option) => option.organizationId === organizationId,
  );
  return (
    <PickerSheet
      title={t('Event')}
      options={options}
      onChange={(chosen) => onChoose(options.find(({ value }) => value === chosen))}
      {...sheet}
    />
  );
};

/** A `scope` is `{ kind, filter, words }`: the chip, the query's parameters and their description. */
const MemberFilters = ({ manager, search, onSearch, scope, onScope, sort, onSort }) => {
  const [choosing, setChoosing] = useState();
  const sheet = (name) => ({ visible: choosing === name, onClose: () => setChoosing(null) });
  const showDates = (kind, filter) => onScope({ kind, filter, words: describeDates(filter) });
  const choose = (kind) => {
    if (kind === 'all') onScope({ kind });
    else if (kind === 'month') showDates(kind, monthDates(manager.timezone));
    else setChoosing(kind);
  };
  const sortName = SORTS.find(({ value }) => value === sort).label;
  const summary = joined(scope.words, sort !== 'name' && sortName);

  return (
    <View>
      <View style={styles.line}>
        <View style={styles.search}>
          <SearchBox label={t('Search by name or email')} value={search} onChange={onSearch} />
        </View>
        <IconButton
          kind="raised"
          icon="sort"
          label={t('Sort: {name}', { name: sortName })}
          onPress={() => setChoosing('sort')}
        />
      </View>
      <Chips
        label={t('Figures for')}
        options={SCOPES}
        value={scope.kind}
        onChange={choose}
        style={styles.chips}
      />
      {!!summary && (
        <Text variant="caption" tone="muted">
          {summary}
        </Text>
      )}
      <PickerSheet
        title={t('Sort by')}
        options={SORTS}
        value={sort}
        onChange={onSort}
        {...sheet('sort')}
      />
      <DatesSheet
        dates={monthDates(manager.timezone, 1)}
        onChange={(dates) => showDates('dates', dates)}
        {...sheet('dates')}
      />
      {choosing !== undefined && (
        <EventChoice
          organizationId={manager.organizationId}
          value={scope.filter?.eventId}
          onChoose={({ value, label }) =>
            onScope({ kind: 'event', filter: { eventId: value }, words: label })
          }
          {...sheet('event')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { ...inline, gap: space.sm },
  search: { flex: 1 },
  chips: { ...inline, flexWrap: 'wrap', marginTop: space.xs },
});

export default MemberFilters;
