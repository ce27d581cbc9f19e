import dayjs from 'dayjs';
import * as fc from 'fast-check';
import { USUAL_HIKE } from '../../src/services/hike';
import { checkHike } from '../../src/services/hikeCheck';
import { ordersFitting, readDate } from '../../src/services/writtenDate';
import { anyDate } from '../support/arbitraries';

const TODAY = '2026-10-11';

describe('a written date', () => {
  test.each([
    ...[
      '2025-04-06',
      '2025/4/6',
      ' 2025.04.06 ',
      '20250406',
      '２０２５／４／６',
      '25/4/6',
      '45753',
    ],
    ...['2025年4月6日', '2025年4月6日(日)', '2025年 4月 6日 日曜日', '2025年4月6日 7時30分'],
    ...['令和7年4月6日', 'R7.4.6', '令和７年４月６日'],
    ...[
      '6 Apr 2025',
      '6-Apr-25',
      '06-APR-2025',
      'April 6, 2025',
      'Sunday, April 6th, 2025',
      '6. April 2025',
    ],
    ...[
      '2025/4/6 7:30',
      '2025-04-06T07:30:00',
      '2025-04-05T21:00:00Z',
      '2025-04-06T06:00:00.000+09:00',
    ],
  ])('"%s" is 6 April 2025', (written) =>
    expect(readDate(written, TODAY)).toEqual({ date: '2025-04-06' }),
  );

  test.each([
    ['令和元年5月1日', '2019-05-01'],
    ['平成30年8月11日', '2018-08-11'],
    ['16-Apr-25', '2025-04-16'],
    ['16 Aug 98', '1998-08-16'],
    ['25/06/2025', '2025-06-25'],
    ['6/25/2025', '2025-06-25'],
    ['05/05/2025', '2025-05-05'],
  ])('"%s" is %s', (written, date) => expect(readDate(written, TODAY)).toEqual({ date }));

  test.each([
    ['04/06/2025', 'dateAmbiguous'],
    ['25/04/06', 'dateAmbiguous'],
    ['2025-02-29', 'dateUnreadable'],
    ['2025-02-30T01:00:00Z', 'dateUnreadable'],
    ['2025/13/1', 'dateUnreadable'],
    ['0202-04-06', 'dateUnreadable'],
    ['4月6日', 'dateUnreadable'],
    ['last spring', 'dateUnreadable'],
    ['  ', 'dateMissing'],
  ])('"%s" is refused as %s', (written, fault) =>
    expect(readDate(written, TODAY)).toEqual({ fault }),
  );

  test.each([
    [['25/06/2025'], { date: '2025-06-04' }],
    [['06/25/2025', '2025-01-01', 'nonsense'], { date: '2025-04-06' }],
    [['25/06/2025', '06/25/2025'], { fault: 'dateAmbiguous' }],
    [['2025-01-01', '6 Apr 2025'], { fault: 'dateAmbiguous' }],
  ])('04/06/2025 beside %j', (others, expected) => {
    const orders = ordersFitting(['04/06/2025', ...others], TODAY);
    expect(readDate('04/06/2025', TODAY, orders)).toEqual(expected);
  });

  test('is read rightly or refused, never misread', () => {
    const clear = [
      'YYYY/M/D',
      'YYYY年M月D日',
      'D MMM YYYY',
      'dddd, MMMM D, YYYY',
      'DD-MMM-YY',
      'YYYYMMDD',
    ];
    const unclear = ['D/M/YYYY', 'MM/DD/YYYY', 'YY/MM/DD', 'M/D/YY', 'DD.MM.YY'];
    fc.assert(
      fc.property(anyDate, (date) => {
        const read = (format) => readDate(dayjs(date).format(format), TODAY);
        for (const format of clear) expect(read(format)).toEqual({ date });
        for (const format of unclear)
          expect([{ date }, { fault: 'dateAmbiguous' }]).toContainEqual(read(format));
      }),
    );
  });
});

describe('a hike form', () => {
  const form = { ...USUAL_HIKE, routeId: 'kobo', date: '2026/10/11' };

  test('may be dated today', () => expect(checkHike(form, TODAY).details.date).toBe(TODAY));

  test('names every fault', () => {
    expect(
      checkHike({ ...form, routeId: '', date: '2026-10-12', note: 'a'.repeat(501) }, TODAY),
    ).toEqual({
      faults: { routeId: 'routeMissing', date: 'dateInFuture', note: 'noteTooLong' },
    });
  });

  test('counts a note in code points', () => {
    expect(checkHike({ ...form, note: '𠮷'.repeat(500) }, TODAY).details).toBeDefined();
  });

  test('keeps a stored date that now lies ahead', () => {
    expect(checkHike({ ...form, date: '2026-10-12' }, TODAY, '2026-10-12').details.date).toBe(
      '2026-10-12',
    );
  });
});
