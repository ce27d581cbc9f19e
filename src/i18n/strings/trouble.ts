import { bilingual } from '../bilingual';

export const trouble = bilingual(
  {
    crashTitle: 'Something went wrong',
    crashBody: 'Your saved hikes are safe.',
    backToHome: 'Back to Home',
    unreadable: { hikes: 'Your hikes can’t be read', favorites: 'Your favourites can’t be read' },
    damaged:
      'The saved text is damaged. Nothing has been changed or deleted. Share the raw text to keep a copy that can be repaired.',
    readFailed:
      'The phone’s storage didn’t answer. Nothing has been changed or deleted. If trying again doesn’t help, close the app fully and reopen it.',
    retry: 'Try again',
    stillUnreadable: 'It still can’t be read.',
    shareRaw: 'Share the raw text',
    startOver: 'Start over',
    startOverTitle: 'Start over?',
    startOverBody: 'What can’t be read will be deleted for good. Everything else stays.',
    startOverConfirm: 'Delete and start over',
  },
  {
    crashTitle: '問題が発生しました',
    crashBody: '保存済みの山行は無事です。',
    backToHome: 'ホームに戻る',
    unreadable: { hikes: '山行の記録を読み込めません', favorites: 'お気に入りを読み込めません' },
    damaged:
      '保存データが壊れています。変更も削除もしていません。あとで修復できるよう、元のデータを共有して控えを残せます。',
    readFailed:
      '端末のストレージから読み込めませんでした。変更も削除もしていません。再試行しても直らないときは、アプリを完全に終了して開き直してください。',
    retry: '再試行',
    stillUnreadable: 'やはり読み込めませんでした。',
    shareRaw: '元のデータを共有',
    startOver: '最初からやり直す',
    startOverTitle: '最初からやり直しますか？',
    startOverBody: '読み込めないデータは完全に削除されます。それ以外のデータは残ります。',
    startOverConfirm: '削除してやり直す',
  },
);
