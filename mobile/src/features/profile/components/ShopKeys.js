import { deviceZone, formatAgo } from '@event-sales/core/time';
import { useState } from 'react';

import {
  Button,
  Card,
  OnlineButton,
  QueryView,
  Row,
  RowGroup,
  SectionHead,
  Text,
} from '../../../components';
import { useOffline } from '../../../sync';
import { useRevokeShopKeyMutation, useShopKeysQuery } from '../accountApi';
import NewShopKeySheet from './NewShopKeySheet';

const KeyRow = ({ id, name, lastUsedAt }) => {
  const [revoke] = useRevokeShopKeyMutation();
  return (
    <Row
      icon="key-variant"
      title={name}
      subtitle={lastUsedAt ? `Last used ${formatAgo(lastUsedAt, deviceZone())}` : 'Never used'}
      right={
        <OnlineButton
          compact
          label="Revoke"
          aria-label={`Revoke ${name}`}
          question={{
            title: `Revoke ${name}?`,
            message: 'The shop that uses this key can no longer record sales. Past sales stay.',
            action: 'Revoke',
          }}
          run={() => revoke(id).unwrap()}
          done="Key revoked"
        />
      }
    />
  );
};

const ShopKeys = ({ organizationId }) => {
  const keys = useShopKeysQuery(organizationId);
  const [adding, setAdding] = useState(false);
  return (
    <>
      <SectionHead icon="storefront" title="Shop keys" />
      <Card>
        <Text variant="detail" tone="muted">
          Your web shop sends its Online and Link sales with a key. Give each shop its own.
        </Text>
        <QueryView query={keys} skeleton={[56]}>
          {({ items }) =>
            items.length > 0 && (
              <RowGroup>
                {items.map((key) => (
                  <KeyRow key={key.id} {...key} />
                ))}
              </RowGroup>
            )
          }
        </QueryView>
        <Button
          kind="secondary"
          icon="plus"
          label="New shop key"
          disabled={useOffline()}
          onPress={() => setAdding(true)}
        />
      </Card>
      <NewShopKeySheet
        organizationId={organizationId}
        visible={adding}
        onClose={() => setAdding(false)}
      />
    </>
  );
};

export default ShopKeys;
