import { USUAL_HIKE, type HikeDetails } from '../../hike';
import type { Ambiguity, EnumField } from '../parseResult';
import { CELL_VALUES, parseCellValue, type CellValue } from './cellValues';
import type { Column } from './columns';
import { checkDefaultOutcome } from './crossChecks';
import type { DataRow } from './table';

type EnumValues = Pick<HikeDetails, EnumField>;

/** The columns that can provide each field, in order of precedence. */
const SOURCES: {
  [Field in EnumField]: { column: Column; values: CellValue<EnumValues[Field]>[] }[];
} = {
  outcome: [
    { column: 'outcome', values: CELL_VALUES.outcome },
    { column: 'retreated', values: CELL_VALUES.retreated },
  ],
  tripType: [
    { column: 'overnight', values: CELL_VALUES.overnight },
    { column: 'tripType', values: CELL_VALUES.tripType },
  ],
  snow: [{ column: 'snow', values: CELL_VALUES.snow }],
  feeling: [{ column: 'feeling', values: CELL_VALUES.feeling }],
};

/** Used for unrecognised text. These give the lowest score, so they never overstate experience. */
const CONSERVATIVE_VALUES: EnumValues = {
  outcome: 'retreat',
  tripType: 'day',
  snow: false,
  feeling: 'moderate',
};

// The heading 行程 is also used for an itinerary such as 鴨沢→七ツ石→山頂, which is not a trip type.
const ITINERARY_PATTERN = /^[^泊]*[→⇒〜～][^泊]*$/;

function readEnumText(row: DataRow, column: Column): string {
  const cellText = row.getText(column);
  return column === 'tripType' && ITINERARY_PATTERN.test(cellText) ? '' : cellText;
}

/** An empty cell takes the default value. Unrecognised text is reported as an ambiguity. */
export function parseEnumFields(
  row: DataRow,
  hints: { isMultiDay: boolean; usesCheckMarks: boolean },
) {
  const defaults: Partial<EnumValues> = {};
  const ambiguities: Ambiguity[] = [];

  function parseField<Field extends EnumField>(field: Field): EnumValues[Field] {
    const source = SOURCES[field].find(({ column }) => readEnumText(row, column));
    if (!source) {
      defaults[field] = USUAL_HIKE[field];
      return USUAL_HIKE[field];
    }

    const cellText = row.getText(source.column);
    const value = parseCellValue(source.values, cellText);
    if (value === undefined) ambiguities.push({ cause: field, cellText });
    return value ?? CONSERVATIVE_VALUES[field];
  }

  const values: EnumValues = {
    outcome: parseField('outcome'),
    tripType: parseField('tripType'),
    snow: parseField('snow'),
    feeling: parseField('feeling'),
  };

  if (defaults.tripType && hints.isMultiDay) {
    values.tripType = 'overnight';
    delete defaults.tripType;
  }
  const outcomeAmbiguity = defaults.outcome && checkDefaultOutcome(row, hints.usesCheckMarks);
  if (outcomeAmbiguity) {
    values.outcome = CONSERVATIVE_VALUES.outcome;
    delete defaults.outcome;
    ambiguities.push(outcomeAmbiguity);
  }
  return { values, defaults, ambiguities };
}
