import { useState } from 'react';
import { useWords } from '../../i18n/useWords';
import { FEELINGS, NOTE_LIMIT, noteLength } from '../../services/hike';
import { Checkbox } from '../Common/Form/Checkbox';
import { Field } from '../Common/Form/Field';
import { SegmentsField } from '../Common/Form/Segments';
import { TextBox } from '../Common/Form/TextBox';
import { Card } from '../Common/Layout';
import { Text } from '../Common/Text';
import { TripFields, type FieldsProps } from './TripFields';

export function HikeFields({ details, faults, onChange }: FieldsProps) {
  const { t } = useWords();
  const [firstNote] = useState(details.note);

  return (
    <Card>
      <TripFields details={details} faults={faults} onChange={onChange} />
      <Checkbox isChecked={details.snow} onChange={(snow) => onChange({ snow })}>
        <Text>{t('hike.snow')}</Text>
      </Checkbox>
      <SegmentsField
        label={t('hike.feeling')}
        options={FEELINGS}
        value={details.feeling}
        labelOf={(feeling) => t(`terms.feeling.${feeling}`)}
        onChange={(feeling) => onChange({ feeling })}
      />
      <Field
        label={t('hike.note')}
        aside={`${noteLength(details.note)} / ${NOTE_LIMIT}`}
        fault={faults.note && t('hike.fault.noteTooLong', { limit: NOTE_LIMIT })}
      >
        <TextBox
          multiline
          // On iOS, the parent ScrollView follows the caret only if the input does not scroll.
          scrollEnabled={false}
          testID="hike-note"
          label={t('hike.note')}
          isFaulty={!!faults.note}
          defaultValue={firstNote}
          onChangeText={(note) => onChange({ note })}
        />
      </Field>
    </Card>
  );
}
