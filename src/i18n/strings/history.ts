import { bilingual } from '../bilingual';

export const history = bilingual(
  {
    level: 'Level',
    chart_one: 'Growth chart: {{count}} date, {{to}}, at {{lastLevel}}.',
    chart_other:
      'Growth chart: {{count}} dates, from {{firstLevel}} on {{from}} to {{lastLevel}} on {{to}}.',
    earlier: 'Earlier date',
    later: 'Later date',
    summits_one: '{{count}} summit',
    summits_other: '{{count}} summits',
    ascent: '{{metres}} ascent',
    notCounted: 'Not counted in your values',
    emptyTitle: 'No hikes yet',
    emptyBody: 'Log a hike, however long ago, and your growth will be charted here.',
    unreadable_one:
      '{{count}} saved record can’t be read. It is kept as it is, and goes into backups.',
    unreadable_other:
      '{{count}} saved records can’t be read. They are kept as they are, and go into backups.',
  },
  {
    level: 'レベル',
    chart_other:
      '成長グラフ：{{count}}日分。{{from}}の{{firstLevel}}から、{{to}}の{{lastLevel}}まで。',
    earlier: '前の日付',
    later: '次の日付',
    summits_other: '登頂{{count}}回',
    ascent: '累積標高 {{metres}}',
    notCounted: '経験値には含まれません',
    emptyTitle: 'まだ山行がありません',
    emptyBody: '昔の山行でもかまいません。記録すると、ここに成長のグラフが表示されます。',
    unreadable_other:
      '読み込めない記録が{{count}}件あります。そのまま保管し、バックアップにも含めます。',
  },
);
