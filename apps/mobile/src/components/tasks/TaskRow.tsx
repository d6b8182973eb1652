import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '../../theme/usePalette';
import { Tappable } from '../controls/Tappable';
import { Row, type RowProps } from '../rows/Row';
import { useTask } from './useTask';

interface Props extends Omit<RowProps, 'error'> {
  job: () => Promise<void>;
  describeFailure: (error: unknown) => string;
}

/** A row that starts slow work, spins while it runs, and says why if it fails. */
export function TaskRow({ job, describeFailure, ...row }: Props): ReactElement {
  const { accent } = usePalette();
  const { busy, failure, run } = useTask(describeFailure);
  return (
    <Tappable aria-busy={busy} onPress={() => run(job)}>
      <Row {...row} error={failure}>
        {busy ? <ActivityIndicator color={accent} /> : null}
      </Row>
    </Tappable>
  );
}
