import type { ReactElement, ReactNode } from 'react';

import { en } from '../../locales/en';
import { Button, type Action } from '../controls/Button';
import { Inset, Page } from '../page/Page';
import type { ErrorScroll } from './useErrorScroll';

interface Props {
  title: string;
  scrollRef: ErrorScroll['scrollRef'];
  onSave: () => void;
  /** Left out while there is nothing saved to delete. */
  deletion?: Action;
  children: ReactNode;
}

/** Save is at the top right, and Delete at the foot. */
export function EditorPage({ onSave, deletion, children, ...page }: Props): ReactElement {
  return (
    <Page {...page} right={<Button look="plain" label={en.common.save} onPress={onSave} />}>
      {children}
      {deletion ? (
        <Inset>
          <Button look="danger" {...deletion} />
        </Inset>
      ) : null}
    </Page>
  );
}
