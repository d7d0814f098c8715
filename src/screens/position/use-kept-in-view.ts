import { useRef } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView, ScrollViewProps } from 'react-native';
import { space } from '../../ui/theme';

/**
 * Scrolls just enough to show one of a page's blocks, also when the keypad takes half the screen.
 * Gives the scroll view's props, and the maker of each block's `onLayout`.
 */
export function useKeptInView(wanted: string | null, keypadOpen: boolean) {
  const ref = useRef<ScrollView>(null);
  const seen = useRef({ top: 0, height: 0, blocks: new Map<string | null, LayoutRectangle>() });

  function reveal(): void {
    const { top, height, blocks } = seen.current;
    const block = blocks.get(wanted);
    if (!block || height === 0) return;
    const y = Math.min(block.y - space.s, Math.max(top, block.y + block.height + space.s - height));
    if (y !== top) ref.current?.scrollTo({ y, animated: false });
  }

  const scroller: ScrollViewProps = {
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) => (seen.current.top = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => {
      seen.current.height = nativeEvent.layout.height;
      if (keypadOpen) reveal();
    },
  };
  // A block is laid out anew when it is armed, since it gains its buttons.
  const measure = (name: string) => (event: LayoutChangeEvent) => {
    seen.current.blocks.set(name, event.nativeEvent.layout);
    if (name === wanted) reveal();
  };
  return [{ ...scroller, ref }, measure] as const;
}
