import { addToGroup } from '../../lists';
import { plain, spellingKey } from '../../spelling';

/** `en` and `ja` are the exported headings. `aliases` lists other accepted headings, joined by `|`. */
export const COLUMNS = {
  date: {
    en: 'Date',
    ja: '日付',
    aliases:
      'hike date|date hiked|date climbed|start date|activity date|trip date|when|活動日|実施日|出発日|山行日程|登山年月日|日にち|年月日|日時|日程|登山日|山行日|登頂日|入山日|開始日',
  },
  year: { en: 'Year', ja: '年', aliases: '' },
  month: { en: 'Month', ja: '月', aliases: '' },
  day: { en: 'Day', ja: '日', aliases: '' },
  endDate: { en: 'End date', ja: '下山日', aliases: 'finish date|終了日' },
  height: {
    en: 'Height',
    ja: '標高',
    aliases: 'altitude|elevation|summit height|summit elevation',
  },
  route: {
    en: 'Route',
    ja: 'ルート',
    aliases: 'route name|course|course name|trail|trail name|ルート名|登山ルート|コース|コース名',
  },
  mountain: {
    en: 'Mountain',
    ja: '山名',
    aliases:
      'mountain name|peak|peak name|destination|山|山の名前|山岳名|登った山|行き先|行先|目的地',
  },
  // May hold a person's name, so it is used only if no other column identifies the route.
  title: {
    en: 'Name',
    ja: '名前',
    aliases: 'title|hike|hike name|trip name|activity name|名称|タイトル|山行名',
  },
  outcome: {
    en: 'Outcome',
    ja: '結果',
    aliases: 'result|status|summit|summited|登頂|登頂結果|登頂/撤退|成否',
  },
  retreated: { en: 'Turned back', ja: '撤退', aliases: 'retreat|retreated|敗退' },
  tripType: {
    en: 'Trip type',
    ja: '行程',
    aliases: 'trip|type|style|形態|山行形態|種別|タイプ|日帰り/宿泊|日帰り/泊',
  },
  overnight: { en: 'Overnight', ja: '宿泊', aliases: 'nights|泊|泊数' },
  snow: { en: 'Snow', ja: '積雪', aliases: 'snowy|雪|雪山|積雪の有無' },
  feeling: { en: 'Feeling', ja: '体感', aliases: 'felt|how it felt|effort|きつさ|体感難易度' },
  note: {
    en: 'Note',
    ja: 'メモ',
    aliases: 'notes|memo|comment|comments|remarks|備考|感想|コメント|ノート',
  },
  routeId: { en: 'Route ID', ja: 'ルートID', aliases: '' },
  id: { en: 'Hike ID', ja: '山行ID', aliases: '' },
  createdAt: { en: 'Created at', ja: '作成日時', aliases: '' },
  updatedAt: { en: 'Updated at', ja: '更新日時', aliases: '' },
  otherFields: { en: 'Other fields', ja: 'その他の項目', aliases: '' },
};

export type Column = keyof typeof COLUMNS;

/** Maps a column to its cell indexes. Several headings can map to one column, such as メモ and 備考. */
export type Header = Map<Column, number[]>;

const COLUMN_BY_HEADING = new Map<string, Column>();
for (const [column, { en, ja, aliases }] of Object.entries(COLUMNS)) {
  for (const heading of [en, ja, ...aliases.split('|').filter(Boolean)]) {
    COLUMN_BY_HEADING.set(spellingKey(heading), column as Column);
  }
}

// Ignoring an outcome column would import every retreat as a summit, so these match loosely.
const OUTCOME_HEADING = /summit|reached|complet|success|result|outcome|登頂|到達|達成|結果/;
const RETREAT_HEADING = /retreat|turn.*back|撤退|敗退/;
const MEASUREMENT_HEADING =
  /time|date|height|elev|alt|temp|weather|name|count|reason|[時日高数名順]|理由|天[気候]/;

function findColumn(cell: string): Column | undefined {
  // Ignores a bracketed suffix, as in "Date (Y/M/D)", and tries each part of "Mountain / Route".
  const heading = plain(cell).replace(/[([].*/, '');
  for (const candidate of [heading, ...heading.split(/[/・&]/)]) {
    const column = COLUMN_BY_HEADING.get(spellingKey(candidate));
    if (column) return column;
  }

  if (MEASUREMENT_HEADING.test(heading)) return undefined;
  if (OUTCOME_HEADING.test(heading)) return 'outcome';
  return RETREAT_HEADING.test(heading) ? 'retreated' : undefined;
}

/** Returns undefined unless `cells` contains a date heading and a heading for the route. */
export function parseHeader(cells: readonly string[]): Header | undefined {
  const header: Header = new Map();
  cells.forEach((cell, index) => {
    const column = findColumn(cell);
    if (column) addToGroup(header, column, index);
  });

  const hasDateColumn = header.has('date') || header.has('day');
  const hasRouteColumn = header.has('route') || header.has('mountain') || header.has('routeId');
  if (hasRouteColumn) header.delete('title');
  return hasDateColumn && (hasRouteColumn || header.has('title')) ? header : undefined;
}
