import { StyleSheet, View } from 'react-native';

import { LiveMark, Pill } from '../../../../components';
import { inline, space } from '../../../../theme';
import { EventCover } from '../../../events';
import { shownFigures, whenAndWhere } from '../../shownFigures';
import { useComparedFigures } from '../../useFigures';
import WallChannels from './WallChannels';
import WallChart from './WallChart';
import WallHeadline from './WallHeadline';
import { WallText, useWall } from './WallText';

const Wall = ({ eventQuery, showsMoney, controls }) => {
  const view = useComparedFigures(eventQuery);
  const { unit, isUpright } = useWall();
  const { event, isLive, isFinal } = view;
  const figures = shownFigures(view);
  const { badge } = figures;
  const parts = { event, figures, showsMoney };
  const status = (
    <View style={styles.status}>
      {badge && <Pill label={badge.label} tone={badge.tone} />}
      {!isFinal && <LiveMark isLive={isLive} />}
      {controls}
    </View>
  );
  return (
    <View style={[styles.fill, { gap: 2 * unit, padding: 2.4 * unit }]}>
      {isUpright && status}
      <View style={[inline, { gap: 1.6 * unit }]}>
        <EventCover
          id={event.id}
          status={event.status}
          path={event.imagePaths?.[0]}
          size={Math.round(6 * unit)}
        />
        <View style={styles.fill}>
          <WallText
            role="heading"
            aria-level={1}
            variant="title"
            units={3}
            numberOfLines={isUpright ? 2 : 1}
          >
            {event.name}
          </WallText>
          <WallText tone="muted" units={1.6} numberOfLines={1}>
            {whenAndWhere(event)}
          </WallText>
        </View>
        {!isUpright && status}
      </View>
      <View style={[styles.fill, !isUpright && styles.sideBySide, { gap: 3 * unit }]}>
        <View style={!isUpright && styles.half}>
          <WallHeadline {...parts} />
        </View>
        <WallChart view={view} />
      </View>
      <WallChannels {...parts} />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1, justifyContent: 'center' },
  status: { ...inline, flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});

export default Wall;
