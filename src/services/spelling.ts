const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);
const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const BETWEEN_WORDS = /[^a-z0-9ぁ-ゖァ-ヺー々\u3400-\u9fff]+/;

/** Ignores case, character width and outer spaces. */
export const plain = (text: string) => text.normalize('NFKC').trim().toLowerCase();

export const wordsOf = (text: string) =>
  plain(text.normalize('NFKD').replace(LATIN_ACCENTS, '')).split(BETWEEN_WORDS).filter(Boolean);

/** One form for the ways people spell a name: 槍ヶ岳 and 槍が岳, or Ōyama, Ooyama and Oyama. */
export const spellingKey = (text: string) =>
  wordsOf(text)
    .join('')
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA))
    .replace(/[ゖゕけ]/g, 'が')
    .replace(/っ/g, 'つ')
    .replace(/之/g, 'の')
    .replace(/嶽/g, '岳')
    .replace(/o[ou]+/g, 'o')
    .replace(/uu/g, 'u')
    .replace(/m(?=[bp])/g, 'n');
