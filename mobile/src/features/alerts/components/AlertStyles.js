import { ALERT_STYLES, SUMMARY_MINUTES } from '@event-sales/core/alerts';
import { formatCount } from '@event-sales/core/money';
import { StyleSheet, View } from 'react-native';

import { Chips, Icon, Row, RowGroup } from '../../../components';
import { space } from '../../../theme';

const INTERVALS = SUMMARY_MINUTES.map((value) => ({ value, label: `${formatCount(value)} min` }));

const looksFor = (ownSales) => ({
  each: { icon: 'flash', title: 'Each sale', subtitle: 'A rush adds up in one alert' },
  summary: {
    icon: 'timer-outline',
    title: 'Summary',
    subtitle: 'Every few minutes, if anything has sold',
  },
  milestones: {
    icon: 'flag-checkered',
    title: 'Milestones only',
    subtitle: ownSales ? 'When the event sells out' : '50%, 75%, 90%, sold out and your target',
  },
});

const AlertStyles = ({ settings, ownSales, disabled, change }) => (
  <View role="radiogroup" aria-label="Alert me of">
    <RowGroup title="Alert me of">
      {ALERT_STYLES.map((alertStyle) => {
        const chosen = alertStyle === settings.alertStyle;
        return (
          <View key={alertStyle}>
            <Row
              role="radio"
              aria-checked={chosen}
              {...looksFor(ownSales)[alertStyle]}
              chevron={false}
              right={
                <Icon
                  name={chosen ? 'check-circle' : 'circle-outline'}
                  tone={chosen ? 'accent' : 'faint'}
                />
              }
              disabled={disabled}
              onPress={() => change({ alertStyle })}
            />
            {chosen && alertStyle === 'summary' && (
              <Chips
                label="Time between summaries"
                options={INTERVALS}
                value={settings.summaryMinutes}
                onChange={(summaryMinutes) => change({ summaryMinutes })}
                style={styles.intervals}
              />
            )}
          </View>
        );
      })}
    </RowGroup>
  </View>
);

const styles = StyleSheet.create({
  intervals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginBottom: space.xs,
  },
});

export default AlertStyles;
