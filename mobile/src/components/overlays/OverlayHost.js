import { dialog } from '../../services/overlays';
import ConfirmDialog from './ConfirmDialog';
import ToastHost from './ToastHost';

const OverlayHost = () => {
  const asked = dialog.use();
  return (
    <>
      <ToastHost />
      {asked && <ConfirmDialog {...asked.question} visible={asked.answer === undefined} />}
    </>
  );
};

export default OverlayHost;
