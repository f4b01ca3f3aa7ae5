import { useProfileQuery } from '../../../api/profileApi';
import { Notice, QueryView, Screen } from '../../../components';
import AccountRows from '../components/AccountRows';
import IdentityCard from '../components/IdentityCard';
import OrganizationRows from '../components/OrganizationRows';

const ProfileScreen = ({ navigation }) => {
  const query = useProfileQuery();
  return (
    <Screen title="Profile" onRefresh={query.refetch}>
      <QueryView query={query} skeleton={[98, 56, 56]}>
        {(profile) => (
          <>
            <IdentityCard profile={profile} onEdit={() => navigation.navigate('EditProfile')} />
            {!!profile.pendingEmail && (
              <Notice icon="email-fast-outline">
                To switch to {profile.pendingEmail}, open the link sent there.
              </Notice>
            )}
            <OrganizationRows memberships={profile.memberships} />
          </>
        )}
      </QueryView>
      <AccountRows />
    </Screen>
  );
};

export default ProfileScreen;
