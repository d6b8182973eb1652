import { paintingOf } from '@mistleaf/almanac/paintings/catalogue';
import type { Look } from '@mistleaf/almanac/paintings/look';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { FieldProps } from '../../components/controls/fieldProps';
import { Tappable } from '../../components/controls/Tappable';
import { SmallPainting } from '../../components/painting/SmallPainting';
import { RADIUS, SPACE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';

const THUMBNAIL = { width: 58, height: 80 };

interface Props extends FieldProps<number> {
  paintingIds: readonly number[];
  look: Look;
}

export function PaintingStrip({ label, paintingIds, look, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={label}
      data={paintingIds}
      keyExtractor={String}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
      renderItem={({ item: paintingId }) => (
        <Tappable
          role="radio"
          aria-label={paintingOf(paintingId).title.english}
          aria-checked={paintingId === value}
          onPress={() => onChange(paintingId)}
          style={[styles.frame, paintingId === value && styles.chosen]}
        >
          <SmallPainting paintingId={paintingId} look={look} size={THUMBNAIL} />
        </Tappable>
      )}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s, gap: 2 },
  frame: { padding: 2, borderWidth: 2, borderRadius: RADIUS.small, borderColor: palette.surface },
  chosen: { borderColor: palette.accent },
}));
