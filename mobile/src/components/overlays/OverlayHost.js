import ConfirmDialog from './ConfirmDialog';
import { useOverlays } from './overlayState';
import Toast from './Toast';

const OverlayHost = () => {
  const { dialog, toast } = useOverlays();
  return (
    <>
      {toast && <Toast toast={toast} />}
      {dialog && <ConfirmDialog {...dialog} />}
    </>
  );
};

export default OverlayHost;
