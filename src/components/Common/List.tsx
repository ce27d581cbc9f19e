import type { Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { layout } from './style';

/** Draws only the rows near the screen, a few at a time, so that a long list costs no more. */
export function List<T>(props: FlatListProps<T> & { ref?: Ref<FlatList<T>> }) {
  return (
    <FlatList
      initialNumToRender={5}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.list}
      {...props}
    />
  );
}
