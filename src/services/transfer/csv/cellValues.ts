import { plain } from '../../spelling';

/** One value of an enumerated column, with its exported labels and its accepted spellings. */
export interface CellValue<Value> {
  value: Value;
  en: string;
  ja: string;
  pattern: RegExp;
}

/** Removes separators after the first character, and emoji variation selectors. */
const normalizeCell = (text: string) => plain(text).replace(/(?<=.)[\s._-]+|\ufe0f/g, '');

function defineValue<const Value>(
  value: Value,
  en: string,
  ja: string,
  aliasPattern: string,
): CellValue<Value> {
  return { value, en, ja, pattern: new RegExp(`^(${normalizeCell(en)}|${ja}|${aliasPattern})$`) };
}

export const CHECK_MARK = '[○◯〇●◎✓✔✅]';
// The letter "x" is used for both yes and no, so neither pattern accepts it.
const YES = `yes|y|true|1|はい|あり|有り?|${CHECK_MARK}`;
const NO = 'no|n|false|0|none|いいえ|なし|無し?|[×✕✗❌]';
const DASH = '[-–—ー]';
const SUMMIT = 'summitt?ed|success(ful)?|completed?|reached|登頂(成功|済み?|した)|成功|済';
const RETREAT =
  'retreat(ed)?|turn(ed)?(back|around)|aborted|dnf|(途中)?(撤退|敗退)|引き返し|引き返した|断念|未登頂';
const OVERNIGHT =
  'overnight(trip|stay)?|multiday|hut|tent|camp(ing)?|[1-9]nights?|[2-9]days|宿泊|泊まり|(山?小屋|テント?|[1-9一二三四五])?泊([2-9二三四五六]日)?';

const TRIP_TYPE_VALUES = [
  defineValue('day', 'Day trip', '日帰り', 'day(hike)?|1day|日帰|前夜?[泊発]日帰り?'),
  defineValue('overnight', 'Overnight', '宿泊', OVERNIGHT),
];

/** The accepted values of each enumerated column. */
export const CELL_VALUES = {
  outcome: [
    defineValue('summit', 'Summit', '登頂', `${SUMMIT}|${YES}`),
    defineValue('retreat', 'Turned back', '撤退', `${RETREAT}|${NO}`),
  ],
  retreated: [
    defineValue('summit', 'No', 'なし', `${NO}|${DASH}`),
    defineValue('retreat', 'Yes', 'あり', `${YES}|${RETREAT}`),
  ],
  tripType: TRIP_TYPE_VALUES,
  overnight: [
    ...TRIP_TYPE_VALUES,
    defineValue('day', 'No', 'なし', `${NO}|${DASH}`),
    defineValue('overnight', 'Yes', 'あり', `${YES}|[2-9]`),
  ],
  snow: [
    defineValue(true, 'Yes', 'あり', `${YES}|snowy?|[積残]?雪(あり)?`),
    defineValue(false, 'No', 'なし', `${NO}|${DASH}|nosnow|無雪|積?雪なし`),
  ],
  feeling: [
    defineValue('easy', 'Easy', '余裕', 'felteasy|light|楽|らく|楽勝|簡単|易しい|やさしい'),
    defineValue(
      'moderate',
      'Moderate',
      'ふつう',
      'feltmoderate|medium|normal|ok|普通|まあまあ|ちょうどいい',
    ),
    defineValue(
      'hard',
      'Hard',
      'きつい',
      'felthard|tough|difficult|キツ[いイ]|きつかった|大変|つらい|辛い|しんどい|ハード|難しい',
    ),
  ],
};

export function parseCellValue<Value>(values: readonly CellValue<Value>[], cellText: string) {
  const normalizedText = normalizeCell(cellText);
  return values.find(({ pattern }) => pattern.test(normalizedText))?.value;
}
