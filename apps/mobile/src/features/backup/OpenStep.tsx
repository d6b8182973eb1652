import FolderOpen from 'lucide-react-native/icons/folder-open';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/controls/Button';
import { Inset } from '../../components/page/Page';
import { Group } from '../../components/rows/Group';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { TextRow } from '../../components/rows/TextRow';
import { TaskRow } from '../../components/tasks/TaskRow';
import { useTask } from '../../components/tasks/useTask';
import { Text } from '../../components/text/Text';
import { en } from '../../locales/en';
import { useServices } from '../../state/useStores';
import { faultOf } from './file/backupError';
import type { Backup } from './file/contents';
import { LARGEST_MEGABYTES } from './file/envelope';
import { openBackup, pickBackup, type LockedBackup } from './openBackup';
import { passwordInput } from './passwordInput';

const words = en.backup.open;

interface Props {
  onOpened: (backup: Backup) => void;
}

function describeFailure(error: unknown): string {
  const fault = faultOf(error) ?? 'unreadable';
  return fault === 'tooLarge' ? words.tooLarge(LARGEST_MEGABYTES) : words[fault];
}

/** Asks for a file, and then for its password. */
export function OpenStep({ onOpened }: Props): ReactElement {
  const { files } = useServices();
  const [file, setFile] = useState<LockedBackup | null>(null);

  async function pick(): Promise<void> {
    setFile(null);
    setFile(await pickBackup(files));
  }

  return (
    <>
      <Inset>
        <Text variant="caption" tone="softInk">
          {words.intro}
        </Text>
      </Inset>
      <Group>
        <TaskRow
          icon={FolderOpen}
          label={file ? file.name : words.choose}
          detail={file ? words.chooseAnother : undefined}
          job={pick}
          describeFailure={describeFailure}
        />
      </Group>
      {file ? <PasswordForm file={file} onOpened={onOpened} /> : null}
    </>
  );
}

function PasswordForm({ file, onOpened }: Props & { file: LockedBackup }): ReactElement {
  const { cipher } = useServices();
  const task = useTask(describeFailure);
  const [password, setPassword] = useState('');
  const [shown, setShown] = useState(false);

  function open(): Promise<void> {
    return task.run(async () => onOpened(await openBackup(cipher, file.bytes, password)));
  }

  return (
    <>
      <Group>
        <TextRow
          {...passwordInput(shown)}
          autoFocus
          label={en.backup.password.password}
          value={password}
          onChange={setPassword}
          error={task.failure}
          enterKeyHint="go"
          onSubmitEditing={open}
        />
        <SwitchRow label={en.backup.password.show} value={shown} onChange={setShown} />
      </Group>
      <Inset>
        <Button icon={LockOpen} label={words.submit} busy={task.busy} onPress={open} />
      </Inset>
    </>
  );
}
