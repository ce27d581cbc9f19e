import { bilingual } from '../bilingual';

export const settings = bilingual(
  {
    language: 'Language',
    languageChoice: { system: 'Phone’s', en: 'English', ja: '日本語' },
    replayOnboarding: 'Replay onboarding',
    version: 'Version {{version}}',
    deleteAll: 'Delete all data',
    deleteTitle: 'Delete all data?',
    deleteBody:
      'Every hike, favourite and setting on this phone will be deleted. This can’t be undone.',
    backUpFirst: 'Export a backup first',
    deleteWord: 'DELETE',
    typeToConfirm: 'Type {{word}} to confirm',
    deleteConfirm: 'Delete everything',
    privacy: {
      title: 'Privacy',
      onDeviceTitle: 'Your history stays on this phone',
      onDevice:
        'Mitsumine has no account, no ads and no analytics, and sends nothing to a server of ours. It doesn’t ask where you are. Imported files are read on the phone, and their tracks are not kept.',
      backupsTitle: 'It isn’t in your cloud backup',
      backups:
        'Your history is left out of iCloud and Google backups. To move it to a new phone, or to keep it safe, export a backup file from Settings.',
      googleTitle: 'While the map shows',
      google:
        'The map comes from Google Maps. While it shows, Google receives requests for that area, and its map software collects device and usage data of its own. The Sketch view makes no requests.',
      googleTerms: 'Google Maps terms of service',
      googlePolicy: 'Google privacy policy',
    },
  },
  {
    language: '言語',
    languageChoice: { system: '端末の設定', en: 'English', ja: '日本語' },
    replayOnboarding: 'はじめの案内をもう一度見る',
    version: 'バージョン {{version}}',
    deleteAll: 'すべてのデータを削除',
    deleteTitle: 'すべてのデータを削除しますか？',
    deleteBody: 'この端末の山行、お気に入り、設定をすべて削除します。元には戻せません。',
    backUpFirst: '先にバックアップを書き出す',
    deleteWord: '削除',
    typeToConfirm: '確認のため「{{word}}」と入力',
    deleteConfirm: 'すべて削除',
    privacy: {
      title: 'プライバシー',
      onDeviceTitle: '記録はこの端末だけに',
      onDevice:
        'ミツミネにはアカウントも広告もアクセス解析もなく、開発者のサーバーには何も送りません。現在地も取得しません。取り込むファイルは端末内で読み、軌跡は保存しません。',
      backupsTitle: 'クラウドにはバックアップされません',
      backups:
        '記録はiCloudやGoogleのバックアップに含まれません。機種変更や紛失に備えて、設定からバックアップを書き出してください。',
      googleTitle: '地図を表示している間',
      google:
        '地図にはGoogleマップを使っています。表示中はその範囲のリクエストがGoogleに送られ、Googleの地図ソフトウェアが独自に端末情報や利用状況を収集します。概念図では通信しません。',
      googleTerms: 'Googleマップ利用規約',
      googlePolicy: 'Googleプライバシーポリシー',
    },
  },
);
