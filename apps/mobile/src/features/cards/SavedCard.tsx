import { localDayOf } from '@mistleaf/almanac/days/day';
import { Image } from 'expo-image';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { Text } from '../../components/text/Text';
import { en } from '../../locales/en';
import { shortDate } from '../../locales/words/dateWords';
import type { Card } from '../../state/card';
import { useServices } from '../../state/useStores';
import { SPACE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';
import { CARD_SIZE } from './CardFace';

interface Props {
  card: Card;
  onShare: () => void;
  onDelete: () => void;
}

/** Undefined until it is known, and null if the photo is lost. */
function usePhotoUri(name: string): string | null | undefined {
  const { photos } = useServices();
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    photos.uriOf(name).then(setUri, () => setUri(null));
  }, [photos, name]);
  return uri;
}

export function SavedCard({ card, onShare, onDelete }: Props): ReactElement {
  const styles = useStyles();
  const uri = usePhotoUri(card.photo);
  return (
    <View style={styles.cell}>
      {uri === null ? (
        <View style={[styles.photo, styles.lost]}>
          <Text centered numberOfLines={4}>
            {card.text}
          </Text>
          <Text variant="small" tone="softInk" centered>
            {en.cards.lost}
          </Text>
        </View>
      ) : (
        <Image accessible alt={card.text} source={uri} contentFit="contain" style={styles.photo} />
      )}
      <View style={styles.actions}>
        <Text variant="small" tone="softInk" style={styles.date}>
          {shortDate(localDayOf(new Date(card.createdAt)))}
        </Text>
        <IconButton
          icon={Trash}
          tone="softInk"
          label={en.cards.deleteCard(card.text)}
          onPress={onDelete}
        />
        <IconButton
          icon={Share}
          tone="accent"
          label={en.cards.shareCard(card.text)}
          disabled={uri === null}
          onPress={onShare}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  cell: { width: '50%', paddingHorizontal: SPACE.s, paddingBottom: SPACE.s },
  photo: { width: '100%', aspectRatio: CARD_SIZE.width / CARD_SIZE.height },
  lost: {
    justifyContent: 'center',
    gap: SPACE.s,
    padding: SPACE.m,
    backgroundColor: palette.surface,
  },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.s },
  date: { flex: 1 },
}));
