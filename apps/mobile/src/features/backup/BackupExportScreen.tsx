import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/controls/Button';
import { faultResolver } from '../../components/editors/faults';
import { Notice } from '../../components/page/Notice';
import { Inset, Page } from '../../components/page/Page';
import { Group } from '../../components/rows/Group';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { TextRow } from '../../components/rows/TextRow';
import { useAnnouncement } from '../../components/screenReader/useAnnouncement';
import { useTask } from '../../components/tasks/useTask';
import { Text } from '../../components/text/Text';
import { en } from '../../locales/en';
import { useStores } from '../../state/useStores';
import { faultOf } from './file/backupError';
import { LARGEST_MEGABYTES } from './file/envelope';
import { makeBackup } from './makeBackup';
import { passwordFaults, SHORTEST_PASSWORD } from './newPassword';
import { passwordInput } from './passwordInput';
import { tallyOf } from './tally';

const words = en.backup.make;

function describeFailure(error: unknown): string {
  return faultOf(error) === 'tooLarge' ? words.tooLarge(LARGEST_MEGABYTES) : words.failed;
}

export function BackupExportScreen(): ReactElement {
  const { services, records } = useStores();
  const { tables, damagedCount } = useStore(records);
  const task = useTask(describeFailure);
  const [shown, setShown] = useState(false);
  const [offeredName, setOfferedName] = useState<string | null>(null);
  useAnnouncement(offeredName ? words.offered(offeredName) : undefined);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: faultResolver(passwordFaults),
    defaultValues: { password: '', again: '' },
  });

  const submit = handleSubmit(({ password }) =>
    task.run(async () => {
      Keyboard.dismiss();
      setOfferedName(null);
      const file = await makeBackup(services, tables, password);
      await services.files.share(file);
      setOfferedName(file.name);
    }),
  );

  function passwordRow(name: 'password' | 'again', onEnter: () => void): ReactElement {
    return (
      <Controller
        control={control}
        name={name}
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextRow
            {...passwordInput(shown)}
            ref={ref}
            label={en.backup.password[name]}
            value={value}
            onChange={onChange}
            error={fieldState.error?.message}
            onSubmitEditing={() => onEnter()}
          />
        )}
      />
    );
  }

  return (
    <Page title={words.title}>
      <Inset>
        <Text variant="caption" tone="softInk">
          {words.intro(tallyOf(tables))}
        </Text>
      </Inset>
      {damagedCount > 0 ? <Notice message={words.leftOut(damagedCount)} /> : null}
      <Group footnote={en.backup.password.advice(SHORTEST_PASSWORD)}>
        {passwordRow('password', () => setFocus('again'))}
        {passwordRow('again', submit)}
        <SwitchRow label={en.backup.password.show} value={shown} onChange={setShown} />
      </Group>
      {task.failure ? <Notice message={task.failure} /> : null}
      <Inset>
        <Button icon={Lock} label={words.submit} busy={task.busy} onPress={submit} />
        {offeredName ? (
          <Text variant="caption" tone="softInk" centered>
            {words.offered(offeredName)}
          </Text>
        ) : null}
      </Inset>
    </Page>
  );
}
