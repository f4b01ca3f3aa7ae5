import { namesakesAmong } from '@event-sales/core/people';

import { Text } from '../../../components';
import { markOf } from '../../../utils/people';

/** Says whose balance this is, if another in the settlement has the same name. */
const WhichNamesake = ({ event, balance }) =>
  namesakesAmong(event.items)(balance) && (
    <Text variant="detail" tone="muted">
      {markOf(balance, event.timezone)}
    </Text>
  );

export default WhichNamesake;
