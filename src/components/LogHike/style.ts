import { themedStyles } from '../../theme/themedStyles';
import { radius, size, space, textType } from '../../theme/tokens';

const MAX_WEEK_COUNT = 6;

export const WEEKDAYS_HEIGHT = 36;
export const DAY_GRID_HEIGHT = WEEKDAYS_HEIGHT + MAX_WEEK_COUNT * size.touch;

export const useStyles = themedStyles(() => ({
  years: { gap: space.sm },
  // Wider than the sheet's text, so that seven days of 44 points fit a narrow phone.
  days: { height: DAY_GRID_HEIGHT, marginHorizontal: -space.md },
}));

/** Named as the date picker names its parts. */
export const useDayStyles = themedStyles((colors) => ({
  weekday_label: { fontSize: textType.caption.fontSize, color: colors.soft },
  day_label: { fontSize: textType.body.fontSize, color: colors.text },
  selected: { backgroundColor: colors.primary, borderRadius: radius.control },
  selected_label: { color: colors.onPrimary, fontWeight: '700' },
  disabled_label: { opacity: 0.3 },
}));
