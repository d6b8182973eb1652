import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { LinkRow } from './LinkRow';
import type { RowProps } from './Row';

interface Props extends RowProps {
  value: string;
  renderDialog: (close: () => void) => ReactElement;
}

/** A row that shows a value, and opens a dialog to change it. */
export function PickerRow({ renderDialog, ...row }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function open(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <LinkRow {...row} onPress={open} />
      {isOpen ? renderDialog(() => setIsOpen(false)) : null}
    </>
  );
}
