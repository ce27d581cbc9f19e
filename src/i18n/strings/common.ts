import { bilingual } from '../bilingual';

export const common = bilingual(
  {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    done: 'Done',
    logHike: 'Log Hike',
    tab: {
      Home: 'Home',
      Routes: 'Routes',
      History: 'History',
      Cards: 'Cards',
      Settings: 'Settings',
    },
    notSaved: {
      failed: 'Couldn’t save, so nothing was changed. Check your phone’s free space and try again.',
      partly: 'Only part of that could be done. Check your phone’s free space and try again.',
      full: 'Your log is full (1.9 MB), so nothing was changed. Export a backup, then shorten long notes or delete some hikes.',
    },
    shareFailed: 'Couldn’t share. Please try again.',
    linkOffline: 'You are offline. This link needs a connection.',
    linkFailed: 'Couldn’t open the link.',
    safety: {
      title: 'Safety notice',
      guide: 'Fit is only a guide. It does not guarantee safety or a summit.',
      check:
        'Check the weather, snow, closures, trail state, your gear, your health and your companions separately.',
      maps: 'Route maps are sketches. They are not for navigation or for checking whether a trail is open.',
    },
  },
  {
    back: '戻る',
    cancel: 'キャンセル',
    close: '閉じる',
    done: '完了',
    logHike: '山行を記録',
    tab: { Home: 'ホーム', Routes: 'ルート', History: '履歴', Cards: 'カード', Settings: '設定' },
    notSaved: {
      failed:
        '保存できませんでした。データは変わっていません。端末の空き容量を確認して、もう一度お試しください。',
      partly: '途中までしか完了しませんでした。端末の空き容量を確認して、もう一度お試しください。',
      full: '記録が上限（1.9 MB）に達したため保存できません。バックアップを書き出してから、長いメモを短くするか山行を削除してください。',
    },
    shareFailed: '共有できませんでした。もう一度お試しください。',
    linkOffline: 'オフラインです。リンクを開くには通信が必要です。',
    linkFailed: 'リンクを開けませんでした。',
    safety: {
      title: '安全上の注意',
      guide: '判定はあくまで目安です。安全や登頂を保証するものではありません。',
      check:
        '天候、積雪、通行止め、登山道の状況、装備、体調、同行者については、必ず別途確認してください。',
      maps: 'ルート図は概念図です。ナビゲーションや通行可否の確認には使えません。',
    },
  },
);
