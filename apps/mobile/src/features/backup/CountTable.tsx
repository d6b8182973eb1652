import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hairline } from '../../components/rows/Hairline';
import { Text } from '../../components/text/Text';
import { en } from '../../locales/en';
import type { Tables } from '../../state/tables';
import { SPACE } from '../../theme/tokens';
import { TALLIED } from './tally';

const words = en.backup.restore;

interface Props {
  onPhone: Tables;
  inBackup: Tables;
}

export function CountTable({ onPhone, inBackup }: Props): ReactElement {
  return (
    <>
      <View aria-hidden style={styles.line}>
        <View style={styles.name} />
        {[words.onPhone, words.inBackup].map((heading) => (
          <Text key={heading} variant="small" tone="softInk" style={styles.count}>
            {heading}
          </Text>
        ))}
      </View>
      {TALLIED.map((table) => (
        <CountLine
          key={table}
          name={en.backup.tables[table].heading}
          before={onPhone[table].length}
          after={inBackup[table].length}
        />
      ))}
    </>
  );
}

interface LineProps {
  name: string;
  before: number;
  after: number;
}

function CountLine({ name, before, after }: LineProps): ReactElement {
  return (
    <View accessible aria-label={words.counts(name, before, after)} style={styles.line}>
      <Hairline />
      <Text style={styles.name}>{name}</Text>
      <Text tone="softInk" style={styles.count}>
        {before}
      </Text>
      <Text variant="title" style={styles.count}>
        {after}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
  },
  name: { flex: 2 },
  count: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
