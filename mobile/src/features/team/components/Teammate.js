import { t } from '@event-sales/core/language';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, Row } from '../../../components';
import { inline, space } from '../../../theme';
import { joined } from '../../../utils/lists';
import { nameOf } from '../../../utils/people';
import { extrasOf, roleOf } from '../members';

const describePlace = (person) => {
  if (person.role !== 'seller') return roleOf(person).label;
  return person.generated > 0 && t('{count, number} generated', { count: person.generated });
};

/** One person on an event's Team page: a tick, and a button for their place in the event. */
const Teammate = ({ person, mark, disabled, onToggle, onEditPlace }) => {
  const quota = person.quota ?? person.generationQuota;
  const limit = quota === null ? t('No limit') : t('Quota {quota, number}', { quota });
  return (
    <View style={styles.line}>
      <View style={styles.person}>
        <Row
          role="checkbox"
          aria-checked={person.assigned}
          left={
            <Icon
              name={person.assigned ? 'checkbox-marked' : 'checkbox-blank-outline'}
              size={26}
              tone={person.assigned ? 'accent' : 'faint'}
            />
          }
          title={nameOf(person)}
          subtitle={joined(describePlace(person), ...extrasOf(person), mark)}
          chevron={false}
          disabled={disabled}
          onPress={onToggle}
        />
      </View>
      {onEditPlace && (
        <Button
          compact
          kind="secondary"
          label={limit}
          aria-label={`${nameOf(person)}: ${limit}`}
          disabled={disabled}
          style={styles.place}
          onPress={onEditPlace}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { ...inline, gap: space.sm },
  person: { flex: 1 },
  place: { minWidth: 96 },
});

export default Teammate;
