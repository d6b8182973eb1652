import type { Sighting } from '@mistleaf/almanac/dailyPage/dailyPage';
import { paintingOf } from '@mistleaf/almanac/paintings/catalogue';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '../../components/controls/IconButton';
import { useMeasuredSize } from '../../components/layout/useMeasuredSize';
import { hungSize } from '../../components/painting/canvasBox';
import { LookChoices } from '../../components/painting/LookChoices';
import { Painting } from '../../components/painting/Painting';
import { Text } from '../../components/text/Text';
import { en } from '../../locales/en';
import { mediumDate } from '../../locales/words/dateWords';
import { useAppNavigation, type ScreenProps } from '../../routes/routes';
import { useOnShow, useTable } from '../../state/useStores';
import { SPACE, TIGHT_TEXT_SCALE } from '../../theme/tokens';

export function AlbumLeafScreen({ route }: ScreenProps<'AlbumLeaf'>): ReactElement | null {
  const sighting = useTable('sightings').find(
    ({ paintingId }) => paintingId === route.params.paintingId,
  );
  return sighting ? <OpenLeaf {...sighting} /> : null;
}

function OpenLeaf({ paintingId, date, look: firstLook }: Sighting): ReactElement {
  const navigation = useAppNavigation();
  const onShow = useOnShow();
  const [room, measure] = useMeasuredSize();
  const [look, setLook] = useState(firstLook);
  const [changing, setChanging] = useState(false);
  return (
    <SafeAreaView style={styles.fill}>
      <View onLayout={measure} style={styles.room}>
        <Painting paintingId={paintingId} look={look} size={hungSize(room)} moving={onShow} />
      </View>
      <View style={styles.mount}>
        <IconButton icon={ChevronLeft} label={en.common.back} onPress={navigation.goBack} />
        <View style={styles.fill}>
          <Text
            role="heading"
            variant="heading"
            centered
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            style={styles.title}
          >
            {paintingOf(paintingId).title.english}
          </Text>
          <Text variant="small" tone="softInk" centered>
            {en.album.firstSeen(mediumDate(date))}
          </Text>
        </View>
        <IconButton
          icon={SlidersHorizontal}
          tone="accent"
          label={en.album.changeLook}
          onPress={() => setChanging(!changing)}
        />
      </View>
      {changing ? (
        <View style={styles.choices}>
          <LookChoices value={look} onChange={setLook} />
        </View>
      ) : null}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  room: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  mount: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.s },
  title: { fontSize: 17, lineHeight: 24 },
  choices: { gap: SPACE.xs, paddingHorizontal: SPACE.s, paddingBottom: SPACE.s },
});
