import { bilingual } from '../bilingual';

export const home = bilingual(
  {
    shareCard: 'Share card',
    radar: 'Radar chart: {{values}}',
    hint: '{{axis}} +{{points}} to Lv {{level}}',
    average: 'Average {{average}} of {{target}}',
    topLevel: 'You have reached the top level',
    emptyPrompt: 'Log a hike to see your level grow.',
    feltHard: 'Your top {{axis}} hike felt hard',
    explain: '{{axis}} {{value}}. Why this value?',
    nextForYou: 'Next for you',
    noSuggestions: 'No route is within a stretch yet. Look through the gentlest ones.',
    browseRoutes: 'Browse routes',
  },
  {
    shareCard: 'カードを共有',
    radar: 'レーダーチャート：{{values}}',
    hint: 'Lv {{level}}まで{{axis}} +{{points}}',
    average: '平均 {{average}} / {{target}}',
    topLevel: '最高レベルに到達しました',
    emptyPrompt: '山行を記録して、レベルを確かめましょう。',
    feltHard: '{{axis}}が最も高い山行は「きつい」でした',
    explain: '{{axis}} {{value}}。内訳を見る',
    nextForYou: '次のおすすめ',
    noSuggestions: '手の届くルートがまだありません。やさしいルートから探してみましょう。',
    browseRoutes: 'ルートを見る',
  },
);
