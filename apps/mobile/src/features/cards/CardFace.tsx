import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { Size } from '../../components/layout/useMeasuredSize';
import { Seal } from '../../components/marks/Seal';
import { Painting } from '../../components/painting/Painting';
import { Text } from '../../components/text/Text';
import { VerticalText } from '../../components/text/VerticalText';
import { en } from '../../locales/en';
import { dotted } from '../../locales/words/dotted';
import { animalYear, yearInChinese } from '../../locales/words/lunarWords';
import { useSettings, useToday } from '../../state/useStores';
import { CARD_COLORS } from '../../theme/cardColors';
import { FONT } from '../../theme/tokens';
import { greetedYear } from './cardRules';
import { greetingSize, isLatin } from './greeting';
import type { Picture } from './usePicture';

/** A card is laid out at this size on every phone. A long greeting makes it taller. */
export const CARD_SIZE: Size = { width: 450, height: 790 };

const PICTURE_SIZE: Size = { width: 406, height: 600 };

const SYSTEM_SERIF = Platform.select({ ios: 'ui-serif', default: 'serif' });

interface Props {
  picture: Picture;
  greeting: string;
}

/** A painting and a greeting, mounted on red silk. */
export function CardFace({ picture, greeting }: Props): ReactElement {
  const { lunarCalendar } = useSettings();
  const lunarYear = greetedYear(useToday(), lunarCalendar);
  const fontSize = greetingSize(greeting);
  const fontFamily = isLatin(greeting) ? FONT.serif : SYSTEM_SERIF;
  return (
    <View style={styles.silk}>
      <View style={styles.rule}>
        <Painting
          key={picture.key}
          paintingId={picture.paintingId}
          look={picture.look}
          size={PICTURE_SIZE}
          onShown={picture.markShown}
        />
        <View style={styles.slip}>
          <VerticalText text={yearInChinese(lunarYear)} glyphSize={19} color={CARD_COLORS.silk} />
          <Text
            centered
            allowFontScaling={false}
            lineBreakStrategyIOS="hangul-word"
            style={[styles.greeting, { fontFamily, fontSize, lineHeight: fontSize * 1.4 }]}
          >
            {greeting}
          </Text>
          <Seal text={en.cards.seal} glyphSize={22} />
        </View>
        <Text centered allowFontScaling={false} style={styles.year}>
          {dotted(`${lunarYear}`, animalYear(lunarYear, lunarCalendar))}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  silk: {
    width: CARD_SIZE.width,
    minHeight: CARD_SIZE.height,
    padding: 10,
    backgroundColor: CARD_COLORS.silk,
  },
  rule: { flexGrow: 1, padding: 11, borderWidth: 1, borderColor: CARD_COLORS.gold },
  slip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    marginTop: 4,
    paddingHorizontal: 20,
    paddingVertical: 16,
    backgroundColor: CARD_COLORS.paper,
  },
  greeting: { flex: 1, color: CARD_COLORS.ink },
  year: {
    marginTop: 10,
    fontFamily: FONT.serif,
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: 3,
    textTransform: 'uppercase',
    color: CARD_COLORS.gold,
  },
});
