import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

export type RenderDialog = (close: () => void) => ReactElement;

interface Picker {
  open: () => void;
  /** Null while it is closed. */
  dialog: ReactElement | null;
}

export function usePicker(renderDialog: RenderDialog): Picker {
  const [isOpen, setIsOpen] = useState(false);

  function open(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return { open, dialog: isOpen ? renderDialog(() => setIsOpen(false)) : null };
}
