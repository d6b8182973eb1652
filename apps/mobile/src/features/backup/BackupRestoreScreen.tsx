import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '../../components/page/EmptyState';
import { Page } from '../../components/page/Page';
import { en } from '../../locales/en';
import type { ScreenProps } from '../../routes/routes';
import type { Backup } from './file/contents';
import { OpenStep } from './OpenStep';
import { ReviewStep } from './ReviewStep';

type Step = { name: 'open' } | { name: 'review'; backup: Backup } | { name: 'done' };

export function BackupRestoreScreen({ navigation }: ScreenProps<'BackupRestore'>): ReactElement {
  const [step, setStep] = useState<Step>({ name: 'open' });
  return (
    <Page title={en.backup.restore.title}>
      {step.name === 'open' ? (
        <OpenStep onOpened={(backup) => setStep({ name: 'review', backup })} />
      ) : null}
      {step.name === 'review' ? (
        <ReviewStep backup={step.backup} onRestored={() => setStep({ name: 'done' })} />
      ) : null}
      {step.name === 'done' ? (
        <EmptyState
          icon={CircleCheck}
          {...en.backup.restore.done}
          action={{ label: en.common.done, onPress: navigation.goBack }}
        />
      ) : null}
    </Page>
  );
}
