import { FlatList, type FlatListProps } from 'react-native';
import { space } from '../../theme/tokens';

interface Props<T> extends FlatListProps<T> {
  /** The padding of the page or card around it, through which it runs to the edge. */
  inset?: keyof typeof space;
  gap?: keyof typeof space;
}

/** A row that scrolls sideways. */
export function Shelf<T>({ inset = 'lg', gap = 'sm', ...props }: Props<T>) {
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={5}
      windowSize={5}
      {...props}
      style={{ flexGrow: 0, marginHorizontal: -space[inset] }}
      contentContainerStyle={{ paddingHorizontal: space[inset], gap: space[gap] }}
    />
  );
}
