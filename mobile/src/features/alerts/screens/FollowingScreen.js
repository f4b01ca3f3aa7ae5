import { t } from '@event-sales/core/language';
import { useState } from 'react';

import {
  OfflineNote,
  PickerSheet,
  QueryView,
  Row,
  RowGroup,
  Screen,
  SectionHead,
  Text,
  useEventOptions,
} from '../../../components';
import { openInTab } from '../../../services/navigation';
import { widget } from '../../../services/widget';
import { useLiveDashboard } from '../../../sync';
import SettingRow from '../components/SettingRow';
import WidgetPreview from '../components/WidgetPreview';
import { useFollowing } from '../useFollowing';
import { useSettings } from '../useSettings';

const FollowingScreen = () => {
  const { followedId, disabled, follow } = useFollowing();
  const { settings, change } = useSettings();
  const query = useLiveDashboard(followedId);
  const [choosing, setChoosing] = useState(false);
  const options = useEventOptions(choosing);
  return (
    <Screen title={t('Following')}>
      <SectionHead title={t('Your widget')} icon="widgets" />
      {followedId ? (
        <QueryView query={query} skeleton={[160]}>
          {(event) => <WidgetPreview event={event} hideAmounts={settings.hideAmounts} />}
        </QueryView>
      ) : (
        <WidgetPreview />
      )}
      <Text variant="detail" tone="muted">
        {widget.isOffered
          ? t(
              'To add it, touch and hold your home screen and choose Event Sales among the widgets.',
            )
          : t('The widget comes with the Android and iPhone apps.')}
      </Text>
      <RowGroup>
        <Row
          icon="calendar-star"
          title={followedId ? t('Follow another event') : t('Choose an event')}
          subtitle={t('The widget and alerts follow one event at a time')}
          disabled={disabled}
          onPress={() => setChoosing(true)}
        />
        <SettingRow
          icon="skip-next"
          title={t('Follow my next event')}
          subtitle={t('Moves on by itself when the followed one ends')}
          value={settings.followNext}
          disabled={disabled}
          onChange={(followNext) => change({ followNext })}
        />
        {!!followedId && (
          <Row
            icon="chart-line"
            title={t('Open its dashboard')}
            onPress={() => openInTab('Events', 'Dashboard', { eventId: followedId })}
          />
        )}
        {!!followedId && (
          <Row
            icon="bell-off"
            tone="error"
            title={t('Stop following')}
            chevron={false}
            disabled={disabled}
            onPress={() => follow(null)}
          />
        )}
      </RowGroup>
      <OfflineNote />
      <PickerSheet
        visible={choosing}
        title={t('Event to follow')}
        options={options}
        value={followedId}
        onChange={follow}
        onClose={() => setChoosing(false)}
      />
    </Screen>
  );
};

export default FollowingScreen;
