import { memo } from 'react';

import { useLiveStatus } from '../sync';
import Pill from './Pill';

const LOOKS = {
  live: { label: 'Live', tone: 'good' },
  connecting: { label: 'Connecting', tone: 'muted' },
  down: { label: 'Not live', tone: 'warning' },
};

/** An open socket is not enough: until `isLive`, the figures are those of an earlier visit. */
const LiveMark = ({ isLive }) => {
  const status = useLiveStatus();
  return <Pill dot {...LOOKS[status === 'live' && !isLive ? 'connecting' : status]} />;
};

export default memo(LiveMark);
