import { formatCount } from '@event-sales/core/money';
import { memo } from 'react';

import { Pill, Row, RowGroup } from '../../../components';

const markOf = ({ isListed, isRepeated }) =>
  (isListed && 'Already on the list') || (isRepeated && 'Twice in this list');

const GuestPreview = ({ lines }) => (
  <RowGroup title="As it was read">
    {lines.map((line, place) => (
      <Row
        key={place}
        title={line.guest.name}
        subtitle={line.guest.quantity > 1 && `${formatCount(line.guest.quantity)} people`}
        right={markOf(line) && <Pill tone="warning" label={markOf(line)} />}
      />
    ))}
  </RowGroup>
);

export default memo(GuestPreview);
