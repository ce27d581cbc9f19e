import { convert } from 'encoding-japanese';
import {
  listErrorCauses,
  parseContent,
  parseDetails,
  previewImport,
} from '../../support/importing';

describe('spelling and encoding variants give the same hikes', () => {
  const englishCsv = [
    'Date,Route,Outcome,Trip type,Snow,Feeling,Note',
    '2025-04-06,Mt. Kumotori,summit,overnight,no,hard,"雲海, ""最高"""',
    '2025-05-17,Mt. Kintoki,retreat,day,yes,easy,',
  ].join('\n');
  const japaneseCsv = [
    '登山記録 2025,,,,,,,',
    '',
    'No.,山名,日付,結果,日帰り／宿泊,積雪,体感,備考',
    '1,雲取山,令和7年4月6日,登頂,1泊2日,なし,きつい,"雲海, ""最高"""',
    ',,,,,,,',
    '2,ｷﾝﾄｷﾔﾏ,２０２５／５／１７,撤退,日帰り,○,楽,',
  ].join('\r\n');
  const expectedDetails = [
    {
      date: '2025-04-06',
      routeId: 'kumotori',
      outcome: 'summit',
      tripType: 'overnight',
      snow: false,
      feeling: 'hard',
      note: '雲海, "最高"',
    },
    {
      date: '2025-05-17',
      routeId: 'kintoki',
      outcome: 'retreat',
      tripType: 'day',
      snow: true,
      feeling: 'easy',
      note: '',
    },
  ];
  const replaceDelimiter = (delimiter) => englishCsv.replace(/,(?! )/g, delimiter);

  test.each([
    ['UTF-8 with LF', englishCsv],
    ['a byte order mark and CRLF', `\ufeff${englishCsv.replaceAll('\n', '\r\n')}\r\n`],
    ['CR', englishCsv.replaceAll('\n', '\r')],
    ['mixed line endings', englishCsv.replace('\n', '\r\n')],
    ['semicolons', `sep=;\n${replaceDelimiter(';')}`],
    ['tabs in UTF-16LE', Buffer.from(`\ufeff${replaceDelimiter('\t')}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${englishCsv}`, 'utf16le').swap16()],
    ['upper case', englishCsv.toUpperCase()],
    ['a title row', `My hikes, 2025\n\n${englishCsv}`],
    ['empty rows', `${englishCsv.replaceAll('\n', '\n,,\n \n')}\n\n`],
    ['a repeated header', `${englishCsv}\n${englishCsv.split('\n')[0]}`],
    [
      'day-first dates',
      englishCsv.replace('2025-04-06', '06/04/2025').replace('2025-05-17', '17/05/2025'),
    ],
    ['month names', englishCsv.replace('2025-04-06', '6 Apr 2025')],
    ['Japanese', japaneseCsv],
    [
      'Shift_JIS',
      Buffer.from(convert(japaneseCsv, { from: 'UNICODE', to: 'SJIS', type: 'array' })),
    ],
  ])('%s', (_, content) => {
    expect(listErrorCauses(content)).toEqual([]);
    expect(parseDetails(content)).toEqual(expectedDetails);
  });
});

describe('columns', () => {
  test('a date and a route are sufficient', () => {
    expect(previewImport(['route,date\n筑波山,2025/4/6'])).toMatchObject([{ status: 'toAdd' }]);
  });

  test('missing columns are reported as defaults', () => {
    const [hike] = previewImport(['route,date,snow\n筑波山,2025/4/6,yes']);
    expect(hike.defaults).toEqual({
      outcome: 'summit',
      tripType: 'day',
      feeling: 'moderate',
      note: '',
    });
  });

  test('mountain and course columns are combined', () => {
    expect(parseDetails('日付,コース,山名,名前\n2025/8/1,吉田ルート,富士山,山田')).toMatchObject([
      { routeId: 'fuji-yoshida' },
    ]);
  });

  test('an exported note moved to the last column does not gain a carriage return', () => {
    const csv =
      'Date,Route ID,Hike ID,Created at,Note\r\n2025-08-01,kobo,a,2025-08-01T09:00:00Z,fog\r\n';
    expect(parseDetails(csv)).toMatchObject([{ note: 'fog' }]);
  });

  test('a mark in a retreat column means a retreat', () => {
    expect(parseDetails('日付,山名,撤退\n2025/8/1,雲取山,○')).toMatchObject([
      { outcome: 'retreat' },
    ]);
  });

  test.each(['almost', 'no summit', '登頂×', '登頂できず', 'x', '?'])(
    'the outcome "%s" is not parsed as a summit',
    (cellText) => {
      expect(previewImport([`date,route,outcome\n2025/4/6,雲取山,${cellText}`])).toMatchObject([
        {
          status: 'needsChoice',
          ambiguities: [{ cause: 'outcome', cellText }],
          details: { outcome: 'retreat' },
        },
      ]);
    },
  );
});

describe('headings', () => {
  test.each(['Hike Date,Hike Name', 'Date (YYYY-MM-DD),Mountain / Route', '活動日,タイトル'])(
    '%s is a valid header',
    (header) => {
      expect(parseDetails(`${header}\n2025-04-06,筑波山`)).toMatchObject([{ routeId: 'tsukuba' }]);
    },
  );

  test.each([
    ['Reached summit', 'No', 'retreat'],
    ['Completed', 'No', 'retreat'],
    ['登頂可否', '×', 'retreat'],
    ['Summit time', '11:30', 'summit'],
  ])('a column "%s" with "%s" gives a %s', (heading, cellText, outcome) => {
    expect(
      previewImport([`Date,Mountain,${heading}\n2025-04-06,Kitadake,${cellText}`]),
    ).toMatchObject([{ status: 'toAdd', details: { outcome } }]);
  });
});

describe('dates', () => {
  test.each([
    ['日付', '2024/5/3～5/4', 'overnight'],
    ['日付', '2024/5/3-5', 'overnight'],
    ['日付', '2024年5月3日(金)〜4日(土)', 'overnight'],
    ['Date', '2024-05-03 to 2024-05-04', 'overnight'],
    ['日付', '2024/5/3 8:00～15:30', 'day'],
    ['入山日,下山日', '2024/5/3,2024/5/4', 'overnight'],
    ['Start date,End date', '2024/5/3,2024-05-03', 'day'],
    ['年,月,日', '2024,5,3', 'day'],
    ['Day,Date', 'Fri,2024/5/3', 'day'],
  ])('%s of %s is a %s trip from 3 May', (headings, cells, tripType) => {
    expect(parseDetails(`${headings},山名\n${cells},雲取山`)).toMatchObject([
      { date: '2024-05-03', tripType },
    ]);
  });
});

describe('cross-checks', () => {
  test.each([
    ['a retreat in the note', '日付,山名,メモ\n2024/5/3,雲取山,悪天候のため撤退'],
    ['a retreat in the name', '日付,山名\n2024/5/3,雲取山（撤退）'],
    ['no mark in a column of check marks', '日付,山名,登頂\n2024/5/3,雲取山,\n2024/6/1,筑波山,○'],
  ])('a row with %s does not default to a summit', (_, csv) => {
    expect(previewImport([csv])[0]).toMatchObject({
      status: 'needsChoice',
      details: { outcome: 'retreat' },
    });
  });

  test.each([
    ['654', 'needsChoice'],
    ['"2,486 m"', 'toAdd'],
    ['8156 ft', 'toAdd'],
    ['', 'toAdd'],
  ])('男体山 with a height of %s has the status %s', (heightCell, status) => {
    expect(previewImport([`日付,山名,標高\n2024/5/3,男体山,${heightCell}`])).toMatchObject([
      { status },
    ]);
  });

  test('an itinerary under 行程 is not treated as an unknown trip type', () => {
    expect(previewImport(['日付,山名,行程\n2024/5/3,雲取山,鴨沢→七ツ石→山頂'])).toMatchObject([
      { status: 'toAdd' },
    ]);
  });
});

describe('errors', () => {
  test.each([
    ['dateAmbiguous', '04/06/2025,雲取山,'],
    ['dateUnreadable', '2025/2/30,雲取山,'],
    ['dateInFuture', '2031/1/1,雲取山,'],
    ['dateMissing', ',雲取山,'],
    ['strayQuote', '2025/4/7,雲取山,"never closed'],
    ['nameMissing', '2025/4/9,,'],
    ['extraCells', '2025/4/10,雲取山,cold, windy'],
    ['noteTooLong', `2025/4/11,雲取山,${'あ'.repeat(501)}`],
  ])('%s affects only its own row', (cause, invalidRow) => {
    const csv = [
      'date,route,note',
      '2025/4/8,金時山,"two\nlines"',
      invalidRow,
      '2025/4/12,筑波山,"fine"',
    ].join('\n');
    expect(parseContent(csv)).toMatchObject({
      errors: [{ cause, rowNumber: 3 }],
      hikes: [
        { rowNumber: 2, details: { note: 'two\nlines' } },
        { rowNumber: 4, details: { note: 'fine' } },
      ],
    });
  });

  test.each([
    ['empty', ''],
    ['empty', 'date,route\n'],
    ['noHeader', '2025/4/6,雲取山'],
    ['notText', Buffer.from([0x50, 0x4b, 3, 4, 20, 0, 0, 0, 8, 0, 0, 0])],
    ['tooManyRows', `date,route\n${'2025/4/6,kobo\n'.repeat(20_001)}`],
  ])('an invalid file is rejected as %s', (expectedCause, content) => {
    expect(listErrorCauses(content)).toEqual([expectedCause]);
  });
});
