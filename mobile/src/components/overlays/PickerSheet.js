import { t } from '@event-sales/core/language';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import Input from '../forms/Input';
import { SEARCH_FROM } from '../forms/SearchBox';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import Sheet from './Sheet';

const plain = (words) =>
  words
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s_/]+/g, ' ')
    .trim()
    .toLowerCase();

const PickerSheet = ({ options, value, onChange, onEndReached, ...sheet }) => {
  const [search, setSearch] = useState('');
  const searchable = options.length >= SEARCH_FROM;
  const wanted = plain(search);
  const matches = wanted
    ? options.filter(({ label, detail = '' }) => plain(`${label} ${detail}`).includes(wanted))
    : options;
  const renderOption = ({ item }) => (
    <Row
      role="radio"
      aria-checked={item.value === value}
      icon={item.icon}
      title={item.label}
      subtitle={item.detail}
      disabled={item.disabled}
      chevron={false}
      right={item.value === value && <Icon name="check-circle" tone="accent" />}
      onPress={() => {
        onChange(item.value);
        sheet.onClose();
      }}
    />
  );
  return (
    <Sheet scroll={false} onClosed={() => setSearch('')} {...sheet}>
      {searchable && (
        <View style={styles.search}>
          <Input
            icon="magnify"
            aria-label={t('Search')}
            placeholder={t('Search')}
            autoCorrect={false}
            onChangeText={setSearch}
          />
        </View>
      )}
      <FlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderOption}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        style={searchable && styles.steady}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <Text variant="detail" tone="muted" style={styles.nothing}>
            {wanted
              ? t('Nothing matches. Try fewer letters.')
              : t('There is nothing to choose yet.')}
          </Text>
        }
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.xl, paddingVertical: space.sm },
  // The sheet keeps its height while a search narrows the list.
  steady: { height: 440 },
  list: { paddingHorizontal: space.xl, paddingBottom: space.lg },
  nothing: { paddingVertical: space.lg },
});

export default PickerSheet;
