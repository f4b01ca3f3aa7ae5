import { Pill } from '../../../components';
import { useLiveStatus } from '../../live/hooks';
import { memo } from 'react';

const LOOKS = {
  live: { label: 'Live', tone: 'good' },
  connecting: { label: 'Connecting', tone: 'muted' },
  down: { label: 'Not live', tone: 'warning' },
};

const LiveMark = () => {
  const status = useLiveStatus();
  return <Pill dot {...LOOKS[status]} />;
};

export default memo(LiveMark);
