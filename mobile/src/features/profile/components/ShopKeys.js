import { t } from '@event-sales/core/language';
import { deviceZone, formatAgo } from '@event-sales/core/time';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  Notice,
  OnlineButton,
  Pill,
  QueryView,
  Row,
  RowGroup,
  SectionHead,
  Text,
} from '../../../components';
import { useOffline } from '../../../sync';
import { space } from '../../../theme';
import {
  useResumeShopKeyMutation,
  useRevokeShopKeyMutation,
  useShopKeysQuery,
} from '../accountApi';
import NewShopKeySheet from './NewShopKeySheet';

const RevokeButton = ({ id, name }) => {
  const [revoke] = useRevokeShopKeyMutation();
  return (
    <OnlineButton
      compact
      label={t('Revoke')}
      aria-label={t('Revoke {name}', { name })}
      question={{
        title: t('Revoke {name}?', { name }),
        message: t('The shop that uses this key can no longer record sales. Past sales stay.'),
        action: t('Revoke'),
      }}
      run={() => revoke(id).unwrap()}
      done={t('Key revoked')}
    />
  );
};

const KeyRow = ({ id, name, lastUsedAt, paused }) => {
  const [resume] = useResumeShopKeyMutation();
  const revoke = <RevokeButton id={id} name={name} />;
  return (
    <View>
      <Row
        icon="key-variant"
        title={name}
        subtitle={
          lastUsedAt
            ? t('Last used {time}', { time: formatAgo(lastUsedAt, deviceZone()) })
            : t('Never used')
        }
        right={
          paused ? (
            <View>
              <Pill label={t('Paused')} tone="warning" />
            </View>
          ) : (
            revoke
          )
        }
      />
      {paused && (
        <View style={styles.choices}>
          {revoke}
          <OnlineButton
            compact
            kind="primary"
            label={t('Resume')}
            aria-label={t('Resume {name}', { name })}
            run={() => resume(id).unwrap()}
            done={t('Key resumed')}
          />
        </View>
      )}
    </View>
  );
};

const ShopKeys = ({ organizationId }) => {
  const keys = useShopKeysQuery(organizationId);
  const [adding, setAdding] = useState(false);
  return (
    <>
      <SectionHead icon="storefront" title={t('Shop keys')} />
      <Card>
        <Text variant="detail" tone="muted">
          {t('Your web shop sends its Online and Link sales with a key. Give each shop its own.')}
        </Text>
        {keys.currentData?.items.some(({ paused }) => paused) && (
          <Notice tone="warning">
            {t(
              'The server was restored from a backup, so a key that you had revoked may be back. Resume the keys that your shops use, and revoke the rest.',
            )}
          </Notice>
        )}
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
          label={t('New shop key')}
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

const styles = StyleSheet.create({
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingBottom: space.md,
  },
});

export default ShopKeys;
