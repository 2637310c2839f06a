import { calendarDate, weekdayOf } from '@otayori/core/dates';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { printPage, table } from '../../test/print-page';
import { layOut } from '../layout/lay-out';
import { readSchedule } from './read-schedule';

const context = { capturedOn: '2026-10-28', noticeDate: null, schoolYear: null, month: null };
const range = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
const weekday = (month, day) =>
  '日月火水木金土'[weekdayOf(calendarDate(month < 4 ? 2027 : 2026, month, day) ?? '2026-01-01')];
const read = (page) =>
  readSchedule(layOut([page]).blocks, context).entries.map(
    ({ date, endDate, paragraphs }) =>
      `${date}${endDate ? `~${endDate.slice(5)}` : ''} ${paragraphs.map(({ text }) => text).join('/')}`,
  );
const entriesOf = (...parts) => read(printPage(parts));

describe('a wall calendar', () => {
  const november = [
    '日|月|火|水|木|金|土',
    '1|2|3|4|5|6\n秋の遠足|7',
    '8\n親子大会|9\n個人面談|10\n――→|11\n英語教室|12\n身体測定|13|14\n生活発表',
    '15|16|17|18|19|20|21',
    '22|23|24|25|26|27|28',
    '29|30|12/1\n大そうじ||||',
  ];
  const expected = [
    '2026-11-06 秋の遠足',
    '2026-11-08 親子大会',
    '2026-11-09~11-10 個人面談',
    '2026-11-11 英語教室',
    '2026-11-12 身体測定',
    '2026-11-14 生活発表',
    '2026-12-01 大そうじ',
  ];

  it('dates each square, follows an arrow and runs on into the next month', () => {
    expect(entriesOf('11月の予定', table(november))).toEqual(expected);
  });

  it('is read from its numbers where no rule shows', () => {
    expect(entriesOf('11月の予定', table(november, { across: false, down: false }))).toEqual(expected);
  });

  it('takes its month from the weekdays where no heading gives one, and survives a misread number', () => {
    expect(entriesOf(table(november.map((row) => row.replace('12\n', '17\n'))))).toEqual(expected);
  });

  it('gives the days that bear a sign what the legend says of it', () => {
    const marked = november.map((row) => row.replace('|18|', '|18\n★|'));
    expect(entriesOf('11月の予定', table(marked), '★…お弁当の日')).toContain('2026-11-18 お弁当の日');
  });
});

describe('a table of days', () => {
  const row = (month, day, text = '') => `${day}|${weekday(month, day)}|${text}`;

  it('reads half-months that stand side by side', () => {
    const rows = range(1, 15).map(
      (day) => `${row(11, day, day === 6 ? '遠足' : '')}|${row(11, day + 15, day === 3 ? '参観' : '')}`,
    );
    expect(entriesOf('11月の予定', table(['日|曜|行事|日|曜|行事', ...rows]))).toEqual([
      '2026-11-06 遠足',
      '2026-11-18 参観',
    ]);
  });

  it('turns the month and the year where the numbers start again', () => {
    const rows = [row(12, 22, '大掃除'), row(12, 24, '終業式'), row(1, 8, '始業式'), row(1, 12, '給食開始')];
    expect(entriesOf('12月の予定', table(['日|曜|行事', ...rows])).slice(1, 3)).toEqual([
      '2026-12-24 終業式',
      '2027-01-08 始業式',
    ]);
  });

  it('fills in a number that OCR missed or misread', () => {
    const rows = range(1, 12).map((day) =>
      row(11, day, { 4: '遠足', 7: '参観' }[day]).replace(/^4\|/, '|').replace(/^7\|/, '1|'),
    );
    expect(read(printPage(['11月の予定', table(['日|曜|行事', ...rows])], 'ppocr'))).toEqual([
      '2026-11-04 遠足',
      '2026-11-07 参観',
    ]);
  });

  it('makes a period of a merged cell and of a ditto', () => {
    const rows = range(9, 13).map((day) => row(11, day, ['個人面談', '〃', '', '修学旅行', '^'][day - 9]));
    expect(entriesOf('11月の予定', table(['日|曜|行事', ...rows]))).toEqual([
      '2026-11-09~11-10 個人面談',
      '2026-11-12~11-13 修学旅行',
    ]);
  });

  it('does not take numbered rows for days', () => {
    const rows = range(1, 20).map((number) => `${number}|${'月火水木金'[number % 5]}|合唱`);
    expect(entriesOf('11月からの教室', table(['No.|曜日|教室', ...rows]))).toEqual([]);
  });

  it('reads a list of days and weekdays whose spaces were lost', () => {
    expect(entriesOf('11月の予定', '2月はついく', '6金えんそく', '10火さんかん', '18水おはなし')).toEqual([
      '2026-11-02 はついく',
      '2026-11-06 えんそく',
      '2026-11-10 さんかん',
      '2026-11-18 おはなし',
    ]);
  });

  it('dates a timetable that names only weekdays from the week in its heading', () => {
    expect(
      entriesOf('週予定 11月9日～13日', table(['|月|火|水|木|金', '行事|||避難訓練||', '持ち物|上履き||||'])),
    ).toEqual(['2026-11-09 上履き', '2026-11-11 避難訓練']);
  });
});

describe('a yearly plan', () => {
  const months = [4, 5, 6, 7, 8, 9, 10, 11, 12, 1, 2, 3];
  const named = { 4: [8, '始業式'], 10: [10, '運動会'], 3: [17, '卒園式'] };
  const expected = ['2026-04-08 始業式', '2026-10-10 運動会', '2027-03-17 卒園式'];
  const cell = (month, form) => (named[month] ? form(...named[month]) : '');

  it.each([
    [
      'a row for each month',
      ['月|行事', ...months.map((month) => `${month}|${cell(month, (day, name) => `${day}日 ${name}`)}`)],
    ],
    [
      'the day after each name',
      ['月|行事', ...months.map((month) => `${month}月|${cell(month, (day, name) => `${name}(${day}日)`)}`)],
    ],
    [
      'a column for each month',
      [
        `日|${months.map((month) => `${month}月`).join('|')}`,
        ...range(1, 28).map(
          (day) => `${day}|${months.map((month) => cell(month, (on, name) => (on === day ? name : ''))).join('|')}`,
        ),
      ],
    ],
  ])('puts January to March in the next year, with %s', (_, rows) => {
    expect(entriesOf('年間行事予定', table(rows))).toEqual(expected);
  });
});

it('gives only real days, whatever a table holds', () => {
  const cell = fc.oneof(
    fc.integer({ min: 0, max: 32 }).map(String),
    fc.constantFrom(...'|月|火|水|木|日|4月|2月|2/30|11/6(金)|遠足|〃|^|<|行事|1年|8日 式\n9日 会|28～3'.split('|')),
  );
  const rows = fc.integer({ min: 1, max: 8 }).chain((columns) =>
    fc.array(fc.array(cell, { minLength: columns, maxLength: columns }), {
      minLength: 1,
      maxLength: 14,
      size: 'max',
    }),
  );
  fc.assert(
    fc.property(rows, fc.constantFrom('pdf', 'ppocr'), (cells, source) => {
      const { blocks } = layOut([printPage(['2月の予定 2/1～', table(cells.map((row) => row.join('|')))], source)]);
      for (const { date, endDate, paragraphs } of readSchedule(blocks, context).entries) {
        expect(calendarDate(...date.split('-').map(Number))).toBe(date);
        expect((endDate ?? date) >= date).toBe(true);
        expect(paragraphs).not.toHaveLength(0);
      }
    }),
    { seed: 11, numRuns: Number(process.env.FUZZ_RUNS ?? 300) },
  );
});
