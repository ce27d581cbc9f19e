import { addToGroup } from '../../lists';
import { plain, spellingKey } from '../../spelling';

/** `en` and `ja` are the exported headings. `aliases` lists other accepted headings, joined by `|`. */
export const COLUMNS = {
  date: {
    en: 'Date',
    ja: '日付',
    aliases:
      'hike date|date hiked|date climbed|start date|when|日|日にち|年月日|日時|日程|登山日|山行日|登頂日|入山日|開始日',
  },
  route: {
    en: 'Route',
    ja: 'ルート',
    aliases: 'route name|course|course name|trail|ルート名|登山ルート|コース|コース名',
  },
  mountain: {
    en: 'Mountain',
    ja: '山名',
    aliases: 'mountain name|peak|destination|山|山の名前|山岳名|登った山|行き先|行先|目的地',
  },
  // May hold a person's name, so it is used only if no other column identifies the route.
  title: { en: 'Name', ja: '名前', aliases: 'title|hike|名称|タイトル|山行名' },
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

/** Also removes a bracketed suffix, as in "Date (Y/M/D)". */
const normalizeHeading = (cell: string) => spellingKey(plain(cell).replace(/[([].*/, ''));

/** Returns undefined unless `cells` contains a date heading and a heading for the route. */
export function parseHeader(cells: readonly string[]): Header | undefined {
  const header: Header = new Map();
  cells.forEach((cell, index) => {
    const column = COLUMN_BY_HEADING.get(normalizeHeading(cell));
    if (column) addToGroup(header, column, index);
  });

  const hasRouteColumn = header.has('route') || header.has('mountain') || header.has('routeId');
  if (hasRouteColumn) header.delete('title');
  return header.has('date') && (hasRouteColumn || header.has('title')) ? header : undefined;
}
