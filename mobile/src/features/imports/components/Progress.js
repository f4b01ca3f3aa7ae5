import { formatCount } from '@event-sales/core/money';

import { ProgressBar, Text } from '../../../components';

const Progress = ({ record: { status, percent } }) =>
  status === 'running' && (
    <>
      <ProgressBar value={percent} max={100} />
      <Text variant="caption" tone="muted">
        {`${formatCount(percent)}% done. It goes on if you leave this screen.`}
      </Text>
    </>
  );

export default Progress;
