import { bilingual } from '../bilingual';

export const goal = bilingual(
  {
    title: 'Your goal',
    set: 'Set as goal',
    seePlan: 'See your plan',
    remove: 'Remove goal',
    planning: 'Finding the shortest way…',
    steps_one: '{{count}} step brings it within reach',
    steps_other: '{{count}} steps bring it within reach',
    inReach: 'It is already within reach',
    summited: 'You summited it on {{date}}',
    outOfReach: 'These routes can’t bring it within reach',
    nearest: 'Your {{axis}} can reach {{value}}, short of the {{need}} that a stretch needs.',
    next: 'Next: {{name}}',
    step: 'Step {{step}}',
    afterSteps: 'after these steps',
    goal: 'Goal',
    terms:
      'Steps count as summits, with nothing added for snow or a night out. None is challenging when its turn comes, or of a harder grade than your goal.',
  },
  {
    title: '目標の山',
    set: '目標にする',
    seePlan: 'プランを見る',
    remove: '目標を解除',
    planning: '最短のプランを探しています…',
    steps_other: 'あと{{count}}ステップで手が届きます',
    inReach: 'すでに手の届くルートです',
    summited: '{{date}}に登頂しました',
    outOfReach: '収録ルートだけでは手が届きません',
    nearest: '最も近づいても{{axis}}は{{value}}です。「背伸び」判定には{{need}}が必要です。',
    next: '次は{{name}}',
    step: 'ステップ{{step}}',
    afterSteps: '（全ステップ登頂後）',
    goal: '目標',
    terms:
      '各ステップは登頂として計算し、積雪や宿泊の加算は含めません。順番に登れば「挑戦」になるステップはなく、目標より難易度の高いルートも含みません。',
  },
);
