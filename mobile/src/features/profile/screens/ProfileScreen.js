import { useProfileQuery } from '../../../api/profileApi';
import { QueryView, Screen } from '../../../components';
import IdentityCard from '../components/IdentityCard';

const ProfileScreen = () => {
  const query = useProfileQuery();
  return (
    <Screen title="Profile" onRefresh={query.refetch}>
      <QueryView query={query}>{(profile) => <IdentityCard profile={profile} />}</QueryView>
    </Screen>
  );
};

export default ProfileScreen;
