import type { FlexWidgetStyle } from 'react-native-android-widget';

/** Android's own widgets are rounded by this much or more. */
export const CARD_RADIUS = 16;

/** From a card's side to its words. */
export const CARD_MARGIN = 14;

export const FILL = { width: 'match_parent', height: 'match_parent' } as const;

export const ROW: FlexWidgetStyle = {
  width: 'match_parent',
  flexDirection: 'row',
  alignItems: 'center',
};

export const CENTRED: FlexWidgetStyle = { alignItems: 'center', justifyContent: 'center' };

/** Android shares out only the room that is left over, so a share has to start from nothing. */
export const SHARE_OF_ROW: FlexWidgetStyle = { flex: 1, width: 0 };

export const SHARE_OF_COLUMN: FlexWidgetStyle = { flex: 1, height: 0, width: 'match_parent' };

/** One of several equal columns that reach from the top of a row to its foot. */
export const EQUAL_COLUMN: FlexWidgetStyle = { ...SHARE_OF_ROW, height: 'match_parent' };
