import { t } from '@event-sales/core/language';
import { formatRate } from '@event-sales/core/money';

import { ProgressBar, Text } from '../../../components';

const Progress = ({ record: { status, percent } }) =>
  status === 'running' && (
    <>
      <ProgressBar value={percent} max={100} />
      <Text variant="caption" tone="muted">
        {t('{share} done. It goes on if you leave this screen.', { share: formatRate(percent) })}
      </Text>
    </>
  );

export default Progress;
