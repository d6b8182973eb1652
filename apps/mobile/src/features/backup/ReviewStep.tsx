import { localDayOf } from '@mistleaf/almanac/days/day';
import { localTimeOf } from '@mistleaf/almanac/days/wallClock';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../components/controls/Button';
import { useAsk } from '../../components/dialogs/useAsk';
import { Notice } from '../../components/page/Notice';
import { Inset } from '../../components/page/Page';
import { Group } from '../../components/rows/Group';
import { useTask } from '../../components/tasks/useTask';
import { en } from '../../locales/en';
import { useFormats } from '../../locales/useFormats';
import { mediumDate } from '../../locales/words/dateWords';
import { useStores } from '../../state/useStores';
import { CountTable } from './CountTable';
import type { Backup } from './file/contents';
import { restoreBackup } from './restoreBackup';
import { tallyOf } from './tally';

const words = en.backup.restore;

interface Props {
  backup: Backup;
  onRestored: () => void;
}

/** Sets the backup beside what the phone holds, and restores it once the user has confirmed. */
export function ReviewStep({ backup, onRestored }: Props): ReactElement {
  const { services, records } = useStores();
  const { tables } = useStore(records);
  const formats = useFormats();
  const ask = useAsk();
  const task = useTask(() => words.failed);
  const madeAt = new Date(backup.createdAt);

  // Anything entered on another screen while the restore runs would be lost at the switch.
  usePreventRemove(task.busy, () => {});

  async function restore(): Promise<void> {
    const confirmed = await ask({
      title: words.question,
      message: words.warning(tallyOf(tables)),
      answers: [{ label: words.confirm, value: true, destructive: true }],
    });
    if (!confirmed) return;
    await task.run(async () => {
      await restoreBackup(services, records, backup);
      onRestored();
    });
  }

  return (
    <>
      <Group
        title={words.madeAt(mediumDate(localDayOf(madeAt)), formats.time(localTimeOf(madeAt)))}
        footnote={words.footnote}
      >
        <CountTable onPhone={tables} inBackup={backup.tables} />
      </Group>
      {task.failure ? <Notice message={task.failure} /> : null}
      <Inset>
        <Button label={words.submit} busy={task.busy} onPress={restore} />
      </Inset>
    </>
  );
}
