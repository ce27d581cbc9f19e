import type { GradingPrefecture, Named, RouteFacts } from '../../src/services/route';

const IN_JAPANESE: Record<GradingPrefecture, string> = {
  Nagano: '長野県',
  Yamanashi: '山梨県',
  Gunma: '群馬県',
  Tochigi: '栃木県',
  Shizuoka: '静岡県',
};

function figuresLine({ figuresFrom }: RouteFacts): Named {
  return figuresFrom === 'measured'
    ? {
        en: 'Distance and ascent are measured on map data, and the time is estimated from them.',
        ja: '距離と累積標高は地図データからの計測値、コースタイムはそこからの推定値です。',
      }
    : {
        en: `Distance, ascent and time are published in ${figuresFrom} Prefecture’s grading table.`,
        ja: `距離・累積標高・コースタイムは${IN_JAPANESE[figuresFrom]}「山のグレーディング」の公表値です。`,
      };
}

function gradeLine({ gradeFrom }: RouteFacts): Named {
  return gradeFrom === 'estimated'
    ? {
        en: 'The grade is estimated, not official.',
        ja: '難易度は推定で、公式のものではありません。',
      }
    : {
        en: `The grade is published by ${gradeFrom} Prefecture.`,
        ja: `難易度は${IN_JAPANESE[gradeFrom]}の公表値です。`,
      };
}

const HEIGHTS_LINE: Named = {
  en: 'Heights along the way and steepness are measured on GSI’s elevation model.',
  ja: '途中の標高と傾斜は国土地理院の標高モデルからの計測値です。',
};

/** Tells the hiker which of a route's figures are published, measured or estimated. */
export function dataNotesOf(route: RouteFacts) {
  const lines = [figuresLine(route), gradeLine(route), HEIGHTS_LINE].concat(route.remark ?? []);
  return {
    dataNote: lines.map(({ en }) => en).join(' '),
    dataNoteJa: lines.map(({ ja }) => ja).join(''),
  };
}
