import { bilingual } from '../bilingual';

export const onboarding = bilingual(
  {
    axesTitle: 'Three ways to grow',
    axesBody: 'Log the hikes you have done, and Mitsumine charts your experience on three axes.',
    fitTitle: 'Find a route that fits',
    fitBody: '{{routes}} real routes around Tokyo are set against your values.',
    safetyTitle: 'The mountain has the last word',
    safetyBody: 'Your log stays on this phone, and every decision stays with you.',
    formTitle: 'Log your first hike',
    formBody: 'Any hike will do, however long ago.',
    step: 'Step {{step}} of {{steps}}',
    next: 'Next',
    skip: 'Skip for now',
  },
  {
    axesTitle: '3つの軸で成長が見える',
    axesBody: 'これまでの山行を記録すると、登山経験が3つの軸で表されます。',
    fitTitle: '自分に合うルートを探す',
    fitBody: '東京周辺の{{routes}}ルートを、あなたの経験値と比べます。',
    safetyTitle: '最後に決めるのは山と自分',
    safetyBody: '記録はこの端末だけに保存されます。登るかどうかの判断はご自身で。',
    formTitle: '最初の山行を記録',
    formBody: '何年前の山行でもかまいません。',
    step: 'ステップ {{step}}/{{steps}}',
    next: '次へ',
    skip: '今はスキップ',
  },
);
