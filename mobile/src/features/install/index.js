import { appFiles } from '../../services/appFiles';
import FileKeeper from './FileKeeper';

export { InstallButton, InstallRow } from './components/Install';

export const installing = appFiles.keep ? { whileSignedIn: [FileKeeper] } : {};

export default {};
