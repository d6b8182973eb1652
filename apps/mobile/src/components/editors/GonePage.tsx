import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';

import { en } from '../../locales/en';
import { EmptyState } from '../page/EmptyState';
import { Page } from '../page/Page';

/** Stands in for the editor of a record that no longer exists. */
export function GonePage({ title }: { title: string }): ReactElement {
  return (
    <Page title="">
      <EmptyState icon={CalendarX} title={title} message={en.editors.goneMessage} />
    </Page>
  );
}
