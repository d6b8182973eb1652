import type { AgendaItem } from '@mistleaf/almanac/agenda/agendaItem';
import type { Look } from '@mistleaf/almanac/paintings/look';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Size } from '../../../components/layout/useMeasuredSize';
import { InscriptionMark } from '../../../components/painting/InscriptionMark';
import { Painting } from '../../../components/painting/Painting';
import { Hairline } from '../../../components/rows/Hairline';
import { useOnShow } from '../../../state/useStores';
import { PlanList } from '../PlanList';
import type { DayFacts } from '../useDayFacts';
import { Caption } from './Caption';
import { paintingSizeIn } from './paintingSize';

/** In points, until the caption is on show and can be measured. */
const USUAL_CAPTION_HEIGHT = { plain: 98, holiday: 114 };

/** With large text, the caption scrolls rather than take more of the page. */
const LEAST_PAINTING_SHARE = 0.72;

const SETTLE = { duration: 1100, easing: Easing.inOut(Easing.cubic) };

interface Props {
  facts: DayFacts;
  plans: AgendaItem[];
  look: Look;
  page: Size;
}

/**
 * What lies under the sheet. The painting fills the whole page until the sheet has gone, then draws
 * back to uncover its caption, so that no words ever lie on its foreground.
 */
export function Beneath({ facts, plans, look, page }: Props): ReactElement {
  const { torn, paintingId } = facts.page;
  const onShow = useOnShow();
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const captionHeight = measuredHeight || USUAL_CAPTION_HEIGHT[facts.holiday ? 'holiday' : 'plain'];
  const height = Math.max(page.height - captionHeight, page.height * LEAST_PAINTING_SHARE);
  const size = paintingSizeIn({ ...page, height }, plans.length > 0);
  const extraScale = Math.max(page.height / size.height, page.width / size.width) - 1;
  const filling = useSharedValue(torn ? 0 : 1);

  useEffect(() => {
    filling.set(torn ? withTiming(0, SETTLE) : 1);
  }, [filling, torn]);

  const zoom = useAnimatedStyle(() => ({ transform: [{ scale: 1 + extraScale * filling.get() }] }));
  // The title comes last, since the close view would cut it.
  const inscribed = useAnimatedStyle(() => ({ opacity: (1 - filling.get()) ** 3 }));

  return (
    <ScrollView scrollEnabled={torn} bounces={false} contentContainerStyle={styles.content}>
      <Animated.View aria-hidden={!torn} style={[styles.painting, zoom]}>
        <Painting
          paintingId={paintingId}
          look={look}
          size={size}
          moving={onShow && torn}
          untitled
        />
        <Animated.View style={[StyleSheet.absoluteFill, inscribed]}>
          <InscriptionMark paintingId={paintingId} look={look} viewWidth={size.width} />
        </Animated.View>
      </Animated.View>
      {torn ? (
        <Caption facts={facts} planCount={plans.length} onHeight={setMeasuredHeight} />
      ) : null}
      {torn && plans.length > 0 ? (
        <View>
          <Hairline />
          <PlanList day={facts.day} plans={plans} />
        </View>
      ) : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  painting: { zIndex: 1, alignSelf: 'center', transformOrigin: 'top' },
});
