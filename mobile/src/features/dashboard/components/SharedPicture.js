import { t } from '@event-sales/core/language';
import { formatCount, formatMoney, formatRate } from '@event-sales/core/money';
import { formatDateTime } from '@event-sales/core/time';
import { StyleSheet, View } from 'react-native';

import { Icon, ProgressBar, Text } from '../../../components';
import { channelLooks, colors, inline, space } from '../../../theme';
import { EventCover } from '../../events';
import { shownFigures, whenAndWhere } from '../shownFigures';

// The picture is the same whatever text size its sender reads at.
const Words = (props) => <Text allowFontScaling={false} {...props} />;

/** An event's figures as they go to a chat. It is read later, so it says when they were true. */
const SharedPicture = ({ view, withRevenue, ref }) => {
  const { event, knownUntil } = view;
  const { sold, outOf, badge, lead, channels, seats } = shownFigures(view);
  const [poster] = event.imagePaths ?? [];
  return (
    <View
      ref={ref}
      collapsable={false}
      role="group"
      aria-label={t('Picture')}
      style={styles.picture}
    >
      <View style={styles.line}>
        {poster && <EventCover id={event.id} path={poster} size={56} />}
        <View style={styles.fill}>
          <Words variant="heading" numberOfLines={3}>
            {event.name}
          </Words>
          <Words variant="caption" tone="muted" numberOfLines={2}>
            {whenAndWhere(event)}
          </Words>
        </View>
      </View>
      <View style={styles.group}>
        <View style={styles.figure}>
          <Words variant="hero" style={styles.sold}>
            {sold}
          </Words>
          <Words tone="muted">{outOf}</Words>
        </View>
        <ProgressBar height={10} {...seats} />
        {lead && (
          <Words variant="label" tone={lead.tone}>
            {lead.words}
          </Words>
        )}
      </View>
      <View style={styles.group}>
        {channels.map(({ channel, sold, share }) => (
          <View key={channel} style={styles.line}>
            <Icon name={channelLooks[channel].icon} size={18} tone={channel} />
            <Words variant="detail" style={styles.fill}>
              {channelLooks[channel].label}
            </Words>
            <Words variant="label">{formatCount(sold)}</Words>
            <Words variant="caption" tone="muted" align="right" style={styles.share}>
              {formatRate(share)}
            </Words>
          </View>
        ))}
      </View>
      {withRevenue && (
        <View style={styles.ruled}>
          <Words variant="detail">{t('Revenue')}</Words>
          <Words variant="figure" tone="accent">
            {formatMoney(event.revenueCents, event)}
          </Words>
        </View>
      )}
      <View style={styles.ruled}>
        <Words variant="caption" tone="muted">
          {t('As of {time}', { time: formatDateTime(knownUntil, event.timezone) })}
        </Words>
        {badge && (
          <Words variant="overline" tone={badge.tone}>
            {badge.label}
          </Words>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  picture: {
    gap: space.md,
    padding: space.xl,
    borderTopWidth: 4,
    borderTopColor: colors.accent,
    backgroundColor: colors.page,
  },
  line: { ...inline, gap: space.md },
  fill: { flex: 1 },
  group: { gap: space.sm },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  sold: { fontSize: 48, lineHeight: 56, fontVariant: ['proportional-nums'] },
  share: { minWidth: 32 },
  ruled: {
    ...inline,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});

export default SharedPicture;
