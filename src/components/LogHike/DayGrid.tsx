import dayjs from 'dayjs';
import { View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { localDate, today, type IsoDate } from '../../services/dates';
import { LIMITED_TEXT_SCALE } from '../../theme/tokens';
import { SoftText, Text } from '../Common/Text';
import { Touchable } from '../Common/Touchable';
import { useStyles } from './style';

/**
 * The days of the month of `date`. react-native-ui-datepicker is not used, because its time zone
 * conversion returns the next day on engines that format midnight as 24:00.
 */
export function DayGrid({ date, onSelect }: { date: IsoDate; onSelect(date: IsoDate): void }) {
  const { t } = useWords();
  const styles = useStyles();
  const maxDate = today();
  const monthStart = dayjs(date).date(1);
  const days = Array.from({ length: monthStart.daysInMonth() }, (_, index) =>
    localDate(monthStart.date(index + 1)),
  );

  return (
    <>
      {t('hike.weekdays')
        .split(' ')
        .map((weekday) => (
          <View key={weekday} aria-hidden style={styles.dayCell}>
            <SoftText variant="caption">{weekday}</SoftText>
          </View>
        ))}
      {Array.from({ length: monthStart.day() }, (_, index) => (
        <View key={index} style={styles.dayCell} />
      ))}
      {days.map((day, index) => (
        <Touchable
          key={index}
          role="radio"
          aria-checked={day === date}
          disabled={day > maxDate}
          onPress={() => onSelect(day)}
          style={[styles.dayCell, day === date && styles.selectedDay]}
        >
          <Text
            bold={day === date}
            tone={day === date ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
          >
            {index + 1}
          </Text>
        </Touchable>
      ))}
    </>
  );
}
