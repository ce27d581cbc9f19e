import { bilingual } from '../bilingual';

export const compare = bilingual(
  {
    title: 'Compare',
    add: 'Add to compare',
    added: 'Added. Pick one more route to compare.',
    open: 'Compare with…',
    pickTwo: 'Tap two routes to compare them.',
    pickOneMore: '{{name}} is picked. Pick one more.',
    picked: 'Picked to compare',
    pair: '{{first}} and {{second}}',
    swap: 'Swap for another route',
    you: 'you {{value}}',
  },
  {
    title: '比較',
    add: '比較に追加',
    added: '追加しました。比べるルートをもう1つ選んでください。',
    open: '比較を開く',
    pickTwo: '比べるルートを2つタップしてください。',
    pickOneMore: '{{name}}を選択中。もう1つ選んでください。',
    picked: '比較に選択中',
    pair: '{{first}}と{{second}}',
    swap: '別のルートに入れ替える',
    you: '現在 {{value}}',
  },
);
