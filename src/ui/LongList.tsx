import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Activity, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

const FROM_THE_TOP = { disabled: true };

interface Props<Item> extends FlashListProps<Item> {
  /** What the rows answer, such as a search. When it changes, the list goes back to its top. */
  question?: string;
}

/** A list that draws only the rows in view. */
export function LongList<Item>({ question, renderItem, ...props }: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0 });
  }, [question]);
  // A browser gives a covered screen no size. FlashList would take its rows to be 0 high, and draw them all.
  const covered = !useIsFocused() && Platform.OS === 'web';
  return (
    <Activity mode={covered ? 'hidden' : 'visible'}>
      <FlashList
        ref={list}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FROM_THE_TOP}
        {...props}
        // FlashList keeps the rows of a render that React abandoned, which can lie past the data's end.
        renderItem={(row) => (row.item === undefined ? null : (renderItem?.(row) ?? null))}
      />
    </Activity>
  );
}
