import { Pill } from '../../../components';
import { roleNames } from '../../../utils/roles';

const RolePill = ({ role }) => <Pill label={roleNames[role]} solid={role === 'organizer'} />;

export default RolePill;
