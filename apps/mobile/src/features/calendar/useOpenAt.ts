import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/** This much of what lies above stays in sight, to show that there is more. */
const GLIMPSE = 36;

/** A ref for a scroll view, and the `onLayout` for the child at which it should open. */
export function useOpenAt(): [RefObject<ScrollView | null>, (event: LayoutChangeEvent) => void] {
  const page = useRef<ScrollView>(null);
  const opened = useRef(false);

  function openAt({ nativeEvent }: LayoutChangeEvent): void {
    if (opened.current) return;
    opened.current = true;
    page.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - GLIMPSE), animated: false });
  }

  return [page, openAt];
}
