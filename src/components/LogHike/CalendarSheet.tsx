import dayjs from 'dayjs';
import { FlatList, View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { localDate, today, yearOf, type IsoDate } from '../../services/dates';
import { Deferred } from '../Common/Deferred';
import { Chip } from '../Common/Form/Chip';
import { ChipGroup } from '../Common/Form/ChipGroup';
import { Divider } from '../Common/Layout';
import { Sheet } from '../Common/Overlay/Sheet';
import { DayGrid } from './DayGrid';
import { useStyles } from './style';

const YEARS_OFFERED = 60;

const MONTHS = Array.from({ length: 12 }, (_, month) => month);

interface Props {
  date: IsoDate;
  onChange(date: IsoDate): void;
  onClose(): void;
}

/**
 * A year, a month and a day: three taps to any date. The chips replace the picker's own header,
 * whose arrows are too small for a thumb and speak only English.
 */
export function CalendarSheet({ date, onChange, onClose }: Props) {
  const { t, format } = useWords();
  const styles = useStyles();

  const latest = today();
  const shown = dayjs(date);
  const moveTo = (day: dayjs.Dayjs) => onChange(day.isAfter(latest) ? latest : localDate(day));

  function selectDay(day: IsoDate) {
    onChange(day);
    onClose();
  }

  return (
    <Sheet title={format.date(date)} onClose={onClose}>
      <FlatList
        horizontal
        role="radiogroup"
        aria-label={t('hike.year')}
        showsHorizontalScrollIndicator={false}
        windowSize={3}
        contentContainerStyle={styles.years}
        data={Array.from({ length: YEARS_OFFERED }, (_, back) => yearOf(latest) - back)}
        renderItem={({ item: year }) => (
          <Chip
            role="radio"
            label={`${year}`}
            isChosen={year === shown.year()}
            onPress={() => moveTo(shown.year(year))}
          />
        )}
      />
      <Divider />
      <ChipGroup
        label={t('hike.month')}
        options={MONTHS}
        chosen={shown.month()}
        labelOf={(month) => format.date(localDate(shown.month(month)), 'month')}
        onPress={(month) => moveTo(shown.month(month))}
      />
      <View style={styles.days}>
        <Deferred>
          <DayGrid date={date} onSelect={selectDay} />
        </Deferred>
      </View>
    </Sheet>
  );
}
