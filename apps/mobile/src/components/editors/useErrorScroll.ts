import { useRef, type RefObject } from 'react';
import { Keyboard, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

export interface ErrorScroll {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** The `onLayout` for the child of the page that holds a field. One at the top needs none. */
  placeOf: (field: string) => (event: LayoutChangeEvent) => void;
  scrollToFirst: (fields: string[]) => void;
}

/** An error is near the foot of its group, which may be taller than the screen. This much shows. */
const SHOWN_HEIGHT = 320;

export function useErrorScroll(): ErrorScroll {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const feet = useRef(new Map<string, number>());

  function placeOf(field: string): (event: LayoutChangeEvent) => void {
    return ({ nativeEvent: { layout } }) => feet.current.set(field, layout.y + layout.height);
  }

  function scrollToFirst(fields: string[]): void {
    const foot = Math.min(...fields.map((field) => feet.current.get(field) ?? 0));
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: Math.max(0, foot - SHOWN_HEIGHT) });
  }

  return { scrollRef, placeOf, scrollToFirst };
}
