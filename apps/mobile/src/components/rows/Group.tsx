import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';
import { Text } from '../text/Text';

interface Props {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** Full-width rows on one surface. */
export function Group({ title, footnote, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {title ? <GroupTitle title={title} /> : null}
      <View style={styles.surface}>
        <View style={styles.rows}>{children}</View>
      </View>
      {footnote ? (
        <Text variant="small" tone="softInk" style={styles.caption}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

export function GroupTitle({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="caption" tone="softInk" style={useStyles().caption}>
      {title}
    </Text>
  );
}

const useStyles = themedStyles((palette) => ({
  surface: {
    overflow: 'hidden',
    backgroundColor: palette.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
  // Lifts the first row's hairline out of sight.
  rows: { marginTop: -1 },
  caption: { paddingHorizontal: SPACE.l, paddingVertical: 6 },
}));
