import { t, worded } from '@event-sales/core/language';
import { memo } from 'react';

import { useLiveStatus } from '../sync';
import { useLanguage } from '../utils/language';
import Pill from './Pill';

const LOOKS = {
  live: worded({ label: () => t('Live'), tone: 'good' }),
  connecting: worded({ label: () => t('Connecting'), tone: 'muted' }),
  down: worded({ label: () => t('Not live'), tone: 'warning' }),
};

/** An open socket is not enough: until `isLive`, the figures are those of an earlier visit. */
const LiveMark = ({ isLive }) => {
  useLanguage();
  const status = useLiveStatus();
  return <Pill dot {...LOOKS[status === 'live' && !isLive ? 'connecting' : status]} />;
};

export default memo(LiveMark);
