import { appFiles } from '../../services/appFiles';
import FileKeeper from './FileKeeper';

export { InstallButton, InstallRow } from './components/Install';

export default appFiles.keep ? { whileSignedIn: [FileKeeper] } : {};
