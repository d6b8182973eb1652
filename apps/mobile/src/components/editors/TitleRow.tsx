import type { ReactElement } from 'react';

import { en } from '../../locales/en';
import type { ValueProps } from '../controls/fieldProps';
import { TextRow } from '../rows/TextRow';

interface Props extends ValueProps<string> {
  error?: string;
  autoFocus?: boolean;
}

/** It has no `maxLength`, which would cut a pasted title short without a word. */
export function TitleRow(props: Props): ReactElement {
  return <TextRow label={en.editors.title} wraps enterKeyHint="done" {...props} />;
}
