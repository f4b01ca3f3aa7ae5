import { t } from '@event-sales/core/language';
import { useRef, useState } from 'react';

import IconButton from '../IconButton';
import Row from '../Row';
import RowGroup from '../RowGroup';
import Sheet from './Sheet';

/** The three-dot button and its sheet. Each option takes a Row's props; falsy ones are skipped. */
const OptionsMenu = ({ label = t('Options'), title = label, options }) => {
  const [open, setOpen] = useState(false);
  // iOS cannot present a dialog or a share sheet while this sheet is still closing.
  const chosen = useRef(null);
  const choose = (action) => {
    chosen.current = action;
    setOpen(false);
  };
  const runChosen = () => {
    chosen.current?.();
    chosen.current = null;
  };
  return (
    <>
      <IconButton icon="dots-vertical" label={label} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)} onClosed={runChosen}>
        <RowGroup>
          {options.filter(Boolean).map((option) => (
            <Row
              key={option.title}
              chevron={false}
              {...option}
              onPress={() => choose(option.onPress)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
};

export default OptionsMenu;
