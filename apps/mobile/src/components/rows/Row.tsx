import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SIZE, SPACE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';
import { Icon, type IconShape } from '../marks/Icon';
import { Text } from '../text/Text';
import { FieldError } from './FieldError';
import { Hairline } from './Hairline';

export interface RowProps {
  label: string;
  detail?: string;
  icon?: IconShape;
  error?: string;
}

/** The layout that all rows share. Its children go at the right. */
export function Row({
  label,
  detail,
  icon,
  error,
  children,
}: RowProps & { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, detail ? styles.tall : null]}>
      <Hairline />
      <View style={styles.line}>
        {icon ? <Icon shape={icon} tone="accent" /> : null}
        <View style={styles.words}>
          <Text>{label}</Text>
          {detail ? (
            <Text variant="caption" tone="softInk">
              {detail}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
      <FieldError message={error} />
    </View>
  );
}

/** A value at the right of a row. */
export function RowValue({ children }: { children: string }): ReactElement {
  return (
    <Text tone="softInk" style={useStyles().value}>
      {children}
    </Text>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: SIZE.row,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    justifyContent: 'center',
    backgroundColor: palette.surface,
  },
  tall: { minHeight: SIZE.tallRow },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  words: { flex: 1, gap: 2 },
  value: { maxWidth: '60%', textAlign: 'right' },
}));
