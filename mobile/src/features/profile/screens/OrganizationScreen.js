import { t } from '@event-sales/core/language';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { profileApi, useProfile } from '../../../api/profileApi';
import {
  Card,
  EmptyState,
  IconButton,
  OfflineNote,
  OnlineButton,
  Row,
  Screen,
  Text,
  useSheet,
} from '../../../components';
import { space } from '../../../theme';
import { roleRights } from '../../../utils/roles';
import { useLeaveOrganizationMutation } from '../accountApi';
import { settingsOf } from '../components/OrganizationRows';
import OrganizationSheet from '../components/OrganizationSheet';
import RolePill from '../components/RolePill';
import SellerFigures from '../components/SellerFigures';
import ShopKeys from '../components/ShopKeys';

const OrganizationScreen = ({ route, navigation }) => {
  const dispatch = useDispatch();
  const memberships = useProfile()?.memberships ?? [];
  const membership = memberships.find(({ id }) => id === route.params.membershipId);
  const [leave] = useLeaveOrganizationMutation();
  const editing = useSheet();
  if (!membership) {
    return (
      <Screen title={t('Organization')}>
        <EmptyState
          icon="domain-off"
          title={t('You are not a member')}
          message={t('To join this organization again, ask its organizer for an invitation.')}
        />
      </Screen>
    );
  }
  const { organizationId, organizationName, role } = membership;
  const isOrganizer = role === 'organizer';
  const consequence =
    memberships.length === 1
      ? t(
          'It is your only organization, so you cannot sign in until you are invited again. Your sales stay in its books.',
        )
      : t('You lose its events until you are invited again. Your sales stay in its books.');
  return (
    <Screen
      title={organizationName}
      subtitle={settingsOf(membership)}
      onRefresh={() => dispatch(profileApi.util.invalidateTags(['Profile', 'ShopKeys']))}
      actions={
        isOrganizer && (
          <IconButton icon="pencil" label={t('Edit organization')} onPress={() => editing.open()} />
        )
      }
    >
      <Card style={styles.role}>
        <Row icon="badge-account" title={t('Your role')} right={<RolePill role={role} />} />
        <Text variant="detail" tone="muted">
          {roleRights[role]}
        </Text>
      </Card>
      {role === 'seller' && <SellerFigures membership={membership} />}
      {isOrganizer && <ShopKeys organizationId={organizationId} />}
      <View style={styles.foot}>
        <OfflineNote />
        {membership.soleOrganizer ? (
          <Text variant="detail" tone="muted">
            {t(
              'You are its only organizer. To leave, first make someone else an organizer in Team. To close the organization, ask whoever runs this server.',
            )}
          </Text>
        ) : (
          <OnlineButton
            icon="exit-run"
            label={t('Leave this organization')}
            question={{
              title: t('Leave {name}?', { name: organizationName }),
              message: consequence,
              action: t('Leave'),
            }}
            run={() =>
              leave(organizationId)
                .unwrap()
                .then(() => navigation.goBack())
            }
            done={t('You have left {name}', { name: organizationName })}
          />
        )}
      </View>
      {isOrganizer && (
        <OrganizationSheet key={editing.key} membership={membership} {...editing.props} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  role: { gap: 0, paddingTop: space.sm },
  foot: { flexGrow: 1, justifyContent: 'flex-end', gap: space.md, marginTop: space.lg },
});

export default OrganizationScreen;
