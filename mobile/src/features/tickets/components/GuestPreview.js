import { t } from '@event-sales/core/language';
import { memo } from 'react';

import { Pill, Row, RowGroup } from '../../../components';
import { withLanguage } from '../../../utils/language';

const markOf = ({ isListed, isRepeated }) =>
  (isListed && t('Already on the list')) || (isRepeated && t('Twice in this list'));

const GuestPreview = ({ lines }) => (
  <RowGroup title={t('As it was read')}>
    {lines.map((line, place) => (
      <Row
        key={place}
        title={line.guest.name}
        subtitle={
          line.guest.quantity > 1 && t('{count, number} people', { count: line.guest.quantity })
        }
        right={markOf(line) && <Pill tone="warning" label={markOf(line)} />}
      />
    ))}
  </RowGroup>
);

export default memo(withLanguage(GuestPreview));
