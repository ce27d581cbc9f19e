import { themedStyles } from '../../theme/themedStyles';
import { space } from '../../theme/tokens';

export const CHART_HEIGHT = 170;

export const useStyles = themedStyles((colors) => ({
  dateLine: { marginTop: -space.md, marginRight: -space.md, marginBottom: -space.md },
  chart: { alignItems: 'flex-start' },
  valueAxis: { height: CHART_HEIGHT, justifyContent: 'space-between', alignItems: 'flex-end' },
  plot: { height: CHART_HEIGHT },
  firstLabel: { flex: 1, textAlign: 'left' },
  middleLabel: { flex: 1, textAlign: 'center' },
  lastLabel: { flex: 1, textAlign: 'right' },
  year: { paddingBottom: space.md },
  top: { paddingBottom: space.md },
  change: { borderWidth: 2, borderColor: colors.accent },
}));
