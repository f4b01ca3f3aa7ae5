import { useOverlays } from '../../services/overlays';
import ConfirmDialog from './ConfirmDialog';
import Toast from './Toast';

const OverlayHost = ({ overSheet }) => {
  const { dialog, toast } = useOverlays();
  return (
    <>
      {toast && <Toast toast={toast} atTop={overSheet} />}
      {dialog && <ConfirmDialog {...dialog} />}
    </>
  );
};

export default OverlayHost;
