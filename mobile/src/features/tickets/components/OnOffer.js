import { t } from '@event-sales/core/language';

import { EventStateNote, Notice, QueryView } from '../../../components';
import { useTicketTypes } from '../../prices';
import { typesOnOffer } from '../allowance';

export const FORM_SKELETON = [44, 72, 72, 72, 72];

/** Gives its child the event's ticket types, once there is one that this person may hand out. */
const OnOffer = ({ event, children }) => (
  <>
    <EventStateNote event={event} />
    <QueryView query={useTicketTypes(event.id)} skeleton={FORM_SKELETON}>
      {({ items }) =>
        typesOnOffer(event, items).length > 0 ? (
          children(items)
        ) : (
          <Notice tone="warning">
            {items.some(({ active }) => active)
              ? t(
                  'No ticket type is open to sellers. An organizer or promoter can open one in Prices.',
                )
              : t('No ticket type is active. An organizer or promoter can add one in Prices.')}
          </Notice>
        )
      }
    </QueryView>
  </>
);

export default OnOffer;
