import type { ReactElement } from 'react';

import { usePicker, type RenderDialog } from '../pickers/usePicker';
import { LinkRow } from './LinkRow';
import type { RowProps } from './Row';

interface Props extends RowProps {
  value: string;
  renderDialog: RenderDialog;
}

/** A row that shows a value, and opens a dialog to change it. */
export function PickerRow({ renderDialog, ...row }: Props): ReactElement {
  const { open, dialog } = usePicker(renderDialog);
  return (
    <>
      <LinkRow {...row} onPress={open} />
      {dialog}
    </>
  );
}
