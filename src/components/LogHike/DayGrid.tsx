import DateTimePicker from 'react-native-ui-datepicker';
import { useWords } from '../../i18n/useWords';
import { localDate, today, type IsoDate } from '../../services/dates';
import { DAY_GRID_HEIGHT, useDayStyles, WEEKDAYS_HEIGHT } from './style';

/** The days of the month of `date`. Days after today are disabled. */
export function DayGrid({ date, onSelect }: { date: IsoDate; onSelect(date: IsoDate): void }) {
  const { language } = useWords();
  const dayStyles = useDayStyles();
  return (
    <DateTimePicker
      mode="single"
      hideHeader
      locale={language}
      date={date}
      maxDate={today()}
      weekdaysHeight={WEEKDAYS_HEIGHT}
      containerHeight={DAY_GRID_HEIGHT}
      styles={dayStyles}
      onChange={(selection) => onSelect(localDate(selection.date))}
    />
  );
}
