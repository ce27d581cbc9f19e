import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/tokens';
import { useStyles } from './style';

/** Room for the home bar, unless the tab bar already stands over it. */
function useHomeBarInset() {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

export function Footer({ children }: { children: ReactNode }) {
  return (
    <View style={[useStyles().footer, { paddingBottom: space.md + useHomeBarInset() }]}>
      {children}
    </View>
  );
}

interface Props extends Pick<ScrollViewProps, 'onScroll'> {
  children: ReactNode;
  /** Actions that stay in view while the rest scrolls. */
  footer?: ReactNode;
  ref?: Ref<ScrollView>;
}

export function Body({ children, footer, ...props }: Props) {
  const styles = useStyles();
  const inset = useHomeBarInset();
  return (
    <>
      <ScrollView
        {...props}
        scrollEventThrottle={16}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && { paddingBottom: space.xl + inset }]}
      >
        {children}
      </ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </>
  );
}
