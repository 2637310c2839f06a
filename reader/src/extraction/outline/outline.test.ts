import { expect, it } from 'vitest';
import { inShort, readPrinted } from '../../../test/read-printed';

it('reads questions as labels', () => {
  const reading = readPrinted(
    '親子ふれあいデーのご案内',
    'いつ？',
    '10月17日(土)　10:00〜12:00',
    'どこで？',
    '園庭（雨天はホール）',
    'なにを もっていく？',
    '水筒・タオル・着替え',
    'いつまでに もうしこむ？',
    '10月9日(金)まで',
  );
  expect(inShort(reading)).toEqual([
    'submit 10-09 親子ふれあいデーの締切',
    'event 10-17 10:00 親子ふれあいデー',
    'bring 10-17 水筒',
    'bring 10-17 タオル',
    'bring 10-17 着替え',
  ]);
});

it('gives each entry the things that are listed under it', () => {
  const reading = readPrinted(
    '秋の大会について',
    '◎予選　10月11日(日)　7:30 学校集合',
    '　会場：北中学校',
    '　持ち物：ユニフォーム、弁当',
    '◎決勝　10月18日(日)　8:00 現地集合',
    '　会場：市民体育館',
    '　持ち物：ユニフォーム、上履き',
  );
  expect(inShort(reading)).toEqual([
    'event 10-11 07:30 秋の大会 予選',
    'bring 10-11 ユニフォーム',
    'bring 10-11 弁当',
    'event 10-18 08:00 秋の大会 決勝',
    'bring 10-18 ユニフォーム',
    'bring 10-18 上履き',
  ]);
});

it('makes each paper under a dated heading due on that day', () => {
  const reading = readPrinted(
    '提出物のお願い',
    '◆10月6日(火)までに出すもの',
    '・児童調査票',
    '・保健調査票',
    '◆10月13日(火)までに出すもの',
    '・PTA加入届',
    '・写真の注文袋',
  );
  expect(inShort(reading)).toEqual([
    'submit 10-06 児童調査票',
    'submit 10-06 保健調査票',
    'submit 10-13 PTA加入届',
    'submit 10-13 写真の注文袋',
  ]);
});

it('names each card after its own heading', () => {
  const reading = readPrinted(
    '秋の体験講座',
    '①こけ玉づくり',
    '　10月10日(土)　10:00〜11:30',
    '　材料費500円　持ち物：エプロン',
    '②星を見よう',
    '　10月23日(金)　18:30〜20:00',
    '　無料　持ち物：懐中電灯',
    '申込は各回の前日まで。',
  );
  expect(inShort(reading)).toEqual([
    'event 10-10 10:00 こけ玉づくり',
    'bring 10-10 エプロン',
    'event 10-23 18:30 秋の体験講座 星を見よう',
    'bring 10-23 懐中電灯',
  ]);
});

it('takes a bracketed day of an event for an entry, and not for a heading', () => {
  const reading = readPrinted(
    '学校公開のご案内',
    '【1日目】10月23日(金) 2〜4校時',
    '【2日目】10月24日(土) 1〜3校時',
    '【振替休業日】10月26日(月)',
    '【お持ちいただくもの】保護者証、上履き、靴袋',
  );
  expect(inShort(reading)).toEqual([
    'event 10-23 学校公開 1日目',
    'bring 10-23 保護者証',
    'bring 10-23 上履き',
    'bring 10-23 靴袋',
    'event 10-26 振替休業日',
  ]);
});

it('reads a page that goes name, date, name, date', () => {
  const reading = readPrinted(
    'October Reminders',
    'Picture Day',
    'Thursday, October 8',
    'Order forms due October 6',
    'Pumpkin Patch',
    'Friday, October 23, 9:00 a.m.',
    'Bring: boots, snack',
  );
  expect(inShort(reading)).toEqual([
    'submit 10-06 Order forms',
    'event 10-08 Picture Day',
    'event 10-23 09:00 Pumpkin Patch',
    'bring 10-23 boots',
    'bring 10-23 snack',
  ]);
});

it('titles the days of a test with its name, and not with their lessons', () => {
  const reading = readPrinted(
    '定期テストのお知らせ',
    '1日目　10月15日(木)　①国語　②理科　③英語',
    '2日目　10月16日(金)　①数学　②社会',
    '※10月8日(木)から部活動停止',
  );
  expect(inShort(reading)).toEqual(['event 10-08 部活動停止', 'event 10-15 定期テスト']);
});

it('repeats the name above where a list has a ditto', () => {
  const reading = readPrinted(
    'ほけんだより 10月',
    '今月の予定',
    '10/7(水)…視力検査(1〜3年)',
    '10/8(木)…　〃　　(4〜6年)',
    '10/20(火)…歯科検診',
  );
  expect(inShort(reading)).toEqual([
    'event 10-07 視力検査(1~3年)',
    'event 10-08 視力検査 (4~6年)',
    'event 10-20 歯科検診',
  ]);
});

it('takes a line that is marked like the last heading for a heading', () => {
  const reading = readPrinted(
    'スイミングだより 10月',
    '■進級テスト',
    '10月19日(月)〜24日(土)',
    '■休館日',
    '10月29日(木)〜31日(土)',
    '■11月分会費',
    '10月27日(火) 口座振替',
    '■冬の短期教室 受付',
    '11月2日(月)〜11月20日(金)',
  );
  expect(inShort(reading)).toEqual([
    'event 10-19 進級テスト',
    'submit 10-27 11月分会費の口座振替',
    'event 10-29 休館日',
    'submit 11-20 冬の短期教室 受付の締切',
  ]);
});

it('gives an entry that was put off its new day alone', () => {
  const reading = readPrinted('予定の変更', '9日の百人一首大会 → 10月23日(金)');
  expect(reading.items).toMatchObject([{ title: '百人一首大会', date: '2026-10-23', movedFrom: '2026-10-09' }]);
});

it('gives the days of a sentence the month with which it begins', () => {
  const reading = readPrinted('10月の予定', '12月は、4日(金)にお別れ会を予定しています。');
  expect(inShort(reading)).toEqual(['event 12-04 お別れ会']);
});

it('reads days in brackets under the month that leads their line', () => {
  const reading = readPrinted('2学期の予定', '11月　音楽会(7日)、持久走大会(24日)', '12月　終業式(24日)');
  expect(inShort(reading)).toEqual(['event 11-07 音楽会', 'event 11-24 持久走大会', 'event 12-24 終業式']);
});

it('wants things on the day before where their label says so', () => {
  const reading = readPrinted('お泊まり保育のお知らせ', '日時　10月16日(金)', '前日に持ってくるもの　タオルケット');
  expect(inShort(reading)).toEqual(['bring 10-15 タオルケット', 'event 10-16 お泊まり保育']);
});
