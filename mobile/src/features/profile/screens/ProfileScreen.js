import { t } from '@event-sales/core/language';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { membershipsAs, profileApi, useProfileQuery } from '../../../api/profileApi';
import { QueryView, Screen } from '../../../components';
import { FollowingSection } from '../../alerts';
import { WorkRow } from '../../work';
import AccountRows from '../components/AccountRows';
import IdentityCard from '../components/IdentityCard';
import OrganizationRows from '../components/OrganizationRows';
import PendingEmail from '../components/PendingEmail';

const onlyOne = (items) => (items.length === 1 ? items[0] : undefined);

const ProfileScreen = ({ navigation }) => {
  const query = useProfileQuery();
  const dispatch = useDispatch();
  // A tab stays mounted, and a seller's totals move while another one is open.
  const refresh = useCallback(() => {
    dispatch(profileApi.util.invalidateTags(['Profile', 'Devices']));
  }, [dispatch]);
  useFocusEffect(refresh);
  return (
    <Screen title={t('Profile')} onRefresh={refresh}>
      <QueryView query={query} skeleton={[98, 56, 56]}>
        {(profile) => (
          <>
            <IdentityCard profile={profile} onEdit={() => navigation.navigate('EditProfile')} />
            {!!profile.pendingEmail && <PendingEmail email={profile.pendingEmail} />}
            <WorkRow membership={onlyOne(membershipsAs(profile, 'seller'))} />
            <OrganizationRows memberships={profile.memberships} />
            <FollowingSection />
          </>
        )}
      </QueryView>
      <AccountRows />
    </Screen>
  );
};

export default ProfileScreen;
