import { expect, test } from 'vitest';
import { printPage } from '../../test/print-page';
import { inShort, readByRules } from '../../test/read-printed';
import { linesOfText } from '../typeset/typeset-text';
import { partedLines } from './line-breaks';

/** An invented letter. */
const LETTER = [
  '令和８年１０月１日',
  '保護者の皆様',
  'あおぞら幼稚園　園長',
  'いもほり遠足のお知らせ',
  '秋の畑で、さつまいもの収穫を体験します。給食はありません。',
  '日　時　１０月２１日（水）午前９時３０分集合',
  '持ち物　お弁当、水筒',
  '参加確認書を１０月９日（金）までに提出してください。',
];

test.each(['NFC', 'NFKC'])('a pasted letter whose line breaks became spaces gets its lines back (%s)', (form) => {
  const lines = LETTER.map((line) => line.normalize(form));
  expect(linesOfText(lines.join(' '))).toEqual(lines);
});

test('such a letter keeps its things and gains no event', () => {
  expect(inShort(readByRules([printPage(linesOfText(LETTER.join(' ')))], '2026-10-01'))).toEqual([
    'submit 10-09 いもほり遠足の参加確認書',
    'event 10-21 09:30 いもほり遠足',
    'bring 10-21 お弁当',
    'bring 10-21 水筒',
  ]);
});

test.each([
  'あしたは えんそくです。 すいとうを もってきてね。',
  '遠足です。 9時 集合 です。',
  '日時 10月21日 場所 体育館',
  'The trip is on Friday. Please bring a hat.',
])('a line without a field among its sentences stays whole: %s', (line) => expect(partedLines(line)).toEqual([line]));
