import { useState } from 'react';
import { useWords } from '../../i18n/useWords';
import { today, type IsoDate } from '../../services/dates';
import { checkDate, type HikeDateFault } from '../../services/hikeCheck';
import { Field } from '../Common/Form/Field';
import { TextBox } from '../Common/Form/TextBox';
import { IconButton } from '../Common/IconButton';
import { Row } from '../Common/Layout';
import { layout } from '../Common/style';
import { CalendarSheet } from './CalendarSheet';

interface Props {
  written: string;
  fault: HikeDateFault | undefined;
  onChange(written: string): void;
}

export function DateField({ written, fault, onChange }: Props) {
  const { t, format } = useWords();
  const [isPicking, setIsPicking] = useState(false);
  // The box keeps its own text while it is typed in. Only the calendar replaces it, by a new key.
  const [box, setBox] = useState({ key: 0, text: written });
  const reading = checkDate(written, today());

  function pick(date: IsoDate) {
    setBox(({ key }) => ({ key: key + 1, text: date }));
    onChange(date);
  }

  return (
    <Field
      label={t('hike.date')}
      aside={reading.date && format.date(reading.date)}
      fault={fault && t(`hike.fault.${fault}`)}
    >
      <Row>
        <TextBox
          key={box.key}
          testID="hike-date"
          label={t('hike.date')}
          placeholder={t('hike.dateExample')}
          keyboardType="numbers-and-punctuation"
          isFaulty={!!fault}
          defaultValue={box.text}
          onChangeText={onChange}
          style={layout.fill}
        />
        <IconButton
          tile
          testID="hike-calendar"
          icon="calendar"
          label={t('hike.calendar')}
          onPress={() => setIsPicking(true)}
        />
      </Row>
      {isPicking && (
        <CalendarSheet
          date={reading.fault ? today() : reading.date}
          onChange={pick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
