import { ALERT_STYLES, SUMMARY_MINUTES } from '@event-sales/core/alerts';
import { t } from '@event-sales/core/language';
import { formatRate } from '@event-sales/core/money';
import { StyleSheet, View } from 'react-native';

import { Chips, Icon, Row, RowGroup } from '../../../components';
import { space } from '../../../theme';

const intervals = () =>
  SUMMARY_MINUTES.map((value) => ({
    value,
    label: t('{minutes, number} min', { minutes: value }),
  }));

const looksFor = (ownSales) => ({
  each: { icon: 'flash', title: t('Each sale'), subtitle: t('A rush adds up in one alert') },
  summary: {
    icon: 'timer-outline',
    title: t('Summary'),
    subtitle: t('Every few minutes, if anything has sold'),
  },
  milestones: {
    icon: 'flag-checkered',
    title: t('Milestones only'),
    subtitle: ownSales
      ? t('When the event sells out')
      : t('{shares}, sold out and your target', {
          shares: [50, 75, 90].map(formatRate).join(', '),
        }),
  },
});

const AlertStyles = ({ settings, ownSales, disabled, change }) => (
  <View role="radiogroup" aria-label={t('Alert me of')}>
    <RowGroup title={t('Alert me of')}>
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
                label={t('Time between summaries')}
                options={intervals()}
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
