import { widget } from '../../services/widget';
import WidgetFeed from './WidgetFeed';
import { clearWidget } from './widgetLink';

export default widget.isOffered ? { whileSignedIn: [WidgetFeed], onSignOut: [clearWidget] } : {};
