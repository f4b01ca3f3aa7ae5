import { t } from '@event-sales/core/language';

import IconButton from '../IconButton';
import Input from './Input';

const MOST_CHARACTERS = 100;
/** From this many rows on, a list offers a search. */
export const SEARCH_FROM = 9;

const SearchBox = ({ label, value, onChange, ...input }) => (
  <Input
    icon="magnify"
    aria-label={label}
    placeholder={label}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    maxLength={MOST_CHARACTERS}
    value={value}
    onChangeText={onChange}
    right={
      !!value && (
        <IconButton
          icon="close"
          tone="muted"
          label={t('Clear the search')}
          onPress={() => onChange('')}
        />
      )
    }
    {...input}
  />
);

export default SearchBox;
