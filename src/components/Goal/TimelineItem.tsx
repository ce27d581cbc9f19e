import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../Common/style';
import { useStyles } from './style';

interface Props {
  marker: ReactNode;
  isLast?: boolean;
  children: ReactNode;
}

export function TimelineItem({ marker, isLast, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.timelineItem}>
      <View aria-hidden style={styles.timelineGutter}>
        <View style={styles.timelineMarker}>{marker}</View>
        {!isLast && <View style={styles.timelineConnector} />}
      </View>
      <View style={layout.fill}>{children}</View>
    </View>
  );
}
