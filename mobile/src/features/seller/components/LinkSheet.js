import { t } from '@event-sales/core/language';

import { CopyableCode, EventStateNote, SharedLink, Sheet, Text } from '../../../components';
import { shopLink } from '../../../utils/shopLink';

const LinkSheet = ({ event, ...sheet }) => (
  <Sheet title={event.name} {...sheet}>
    <EventStateNote event={event} />
    {event.shopUrl ? (
      <SharedLink
        link={shopLink(event.shopUrl, 'sellerCode', event.sellerCode)}
        size={232}
        codeLabel={t('QR code of your link')}
        shareLabel={t('Share your link')}
      >
        <Text variant="detail" align="center">
          {t(
            'Whatever is bought through this link counts as your sale, and uses none of your quota.',
          )}
        </Text>
      </SharedLink>
    ) : (
      <>
        <Text variant="detail" tone="muted">
          {t(
            'For a link to share, ask the organizer to add the shop address. Until then, this is the code that credits a sale to you.',
          )}
        </Text>
        <CopyableCode name={t('seller code')} code={event.sellerCode} />
      </>
    )}
  </Sheet>
);

export default LinkSheet;
