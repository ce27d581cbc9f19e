import { View, type ViewProps } from 'react-native';
import { space } from '../../theme/tokens';
import { layout, useStyles } from './style';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
}

interface RowProps extends StackProps {
  /** Lets large text and narrow phones push items onto a further line. */
  wrap?: boolean;
  spread?: boolean;
}

export const Stack = ({ gap = 'md', style, ...props }: StackProps) => (
  <View {...props} style={[{ gap: space[gap] }, style]} />
);

export const Row = ({ gap = 'sm', wrap, spread, style, ...props }: RowProps) => (
  <View
    {...props}
    style={[
      layout.row,
      wrap && layout.wrap,
      spread && layout.spread,
      { columnGap: space[gap] },
      style,
    ]}
  />
);

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[useStyles().card, style]} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}
