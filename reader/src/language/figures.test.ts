import { expect, test } from 'vitest';
import { findAmounts } from './amounts';
import { findAudience } from './audience';
import { cleanText } from './clean';
import { mendText } from './mend';
import { findTimes } from './times';

test.each([
  ['午前９時１５分集合（午後２時ごろ解散）', ['09:15 meeting', '14:00 end']],
  ['開場 13:00 ／ 開演 13:30', ['13:00 reception', '13:30 start']],
  ['9:30開演（9:10開場）', ['09:30 start', '09:10 reception']],
  ['午後6時より（受付は5時40分、7時終了）', ['18:00 plain', '17:40 reception', '19:00 end']],
  ['午後一時三十分より', ['13:30 plain']],
  ['ごご １じ ３０ぷん', ['13:30 plain']],
  ['九時半～正午', ['09:30 plain']],
  ['正午までに', ['12:00 limit']],
  ['集合は9時ではなく9時半です', ['09:30 meeting']],
  ['4.00–7.00pm', ['16:00 plain']],
  ['meet at 7.45am', ['07:45 meeting']],
  ['4時間授業、2時限、一時預かり', []],
])('%s has the hours %j', (text, hours) => {
  expect(findTimes(cleanText(text)).map(({ time, role }) => `${time} ${role}`)).toEqual(hours);
});

test('sums are read in figures and in kanji', () => {
  expect(findAmounts(cleanText('１，２００円、千五百円、1万2千円、￥1,800、20枚')).map(({ yen }) => yen)).toEqual([
    1200, 1500, 12000, 1800,
  ]);
});

test.each([
  ['1・2年', [1, 2]],
  ['4~6年生', [4, 5, 6]],
  ['低学年', [1, 2]],
  ['0・1歳児', [-5, -4]],
  ['年中~小学2年生', [-1, 0, 1, 2]],
  ['中1', [7]],
  ['令和8年、3年間', undefined],
  ['全学年', undefined],
])('%s is for the grades %j', (text, grades) => expect(findAudience(text)?.grades).toEqual(grades));

test('a junior high school counts its grades from seven, and a nursery names its classes', () => {
  expect(findAudience('第2学年', { firstGradeOffset: 6 }).grades).toEqual([8]);
  expect(findAudience('うさぎ組・ぞうぐみ').classes).toEqual(['うさぎ組', 'ぞう組']);
});

test('新1年生 in March are April’s first graders', () => {
  expect(findAudience('新1年生', { today: '2027-03-01' })).toMatchObject({ grades: [1], schoolYear: 2027 });
});

test.each([
  ['プ一ル力ード', 'プールカード'],
  ['合和8年1O月', '令和8年10月'],
  ['运动会', '運動会'],
  ['⻑靴', '長靴'],
  ['体力テスト、一日、協力', '体力テスト、一日、協力'],
])('%s is cleaned to %s', (read, meant) => expect(cleanText(read)).toBe(meant));

test('a look-alike in a known word is mended, but not a clear one in a short word, nor an unknown word', () => {
  const mend = (text, confidence) => mendText(text, Array(text.length).fill(confidence));
  expect(mend('エブロンを10日まてに、個人想談', 0.6)).toBe('エプロンを10日までに、個人懇談');
  expect(mend('想談', 1)).toBe('想談');
  expect(mend('ガードレールとホール', 0.6)).toBe('ガードレールとホール');
});
