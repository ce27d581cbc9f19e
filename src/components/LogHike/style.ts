import { themedStyles } from '../../theme/themedStyles';
import { radius, size, space } from '../../theme/tokens';
import { layout } from '../Common/style';

// The weekday names and up to six weeks.
const DAY_GRID_ROW_COUNT = 7;

export const useStyles = themedStyles((colors) => ({
  years: { gap: space.sm },
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    height: DAY_GRID_ROW_COUNT * size.touch,
    // Wider than the sheet's content, so that seven 44-point cells fit in 320 points.
    marginHorizontal: -space.md,
  },
  // Just under 1/7, so that rounding cannot wrap the seventh cell.
  dayCell: { ...layout.centred, width: '14.25%', height: size.touch, borderRadius: radius.control },
  selectedDay: { backgroundColor: colors.primary },
}));
