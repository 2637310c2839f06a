import { expect, it } from 'vitest';
import { table } from '../../../../test/print-page';
import { inShort, readPrinted } from '../../../../test/read-printed';

it('takes the things of a packing list, and not the bags that group them', () => {
  const reading = readPrinted(
    '修学旅行の持ち物',
    '修学旅行は11月5日(木)に出発します。',
    table([
      '区分|品物|数|確認',
      '大きいかばん|着替え|2|□',
      '^|パジャマ|1|□',
      '^|洗面用具|1|□',
      'リュック|しおり|1|□',
      '^|水筒|1|□',
    ]),
  );
  expect(inShort(reading)).toEqual([
    'event 11-05 修学旅行',
    'bring 11-05 着替え',
    'bring 11-05 パジャマ',
    'bring 11-05 洗面用具',
    'bring 11-05 しおり',
    'bring 11-05 水筒',
  ]);
});

it('leaves out the things that the school buys', () => {
  const reading = readPrinted(
    '入学準備のお願い',
    '入学式は4月8日(木)です。',
    table([
      '家庭で用意するもの|学校で一括購入するもの',
      '筆箱、鉛筆、消しゴム|算数セット、粘土',
      '上履き、体操服|クレヨン、連絡帳',
    ]),
  );
  expect(inShort(reading)).toEqual([
    'event 04-08 入学式',
    'bring 04-08 筆箱',
    'bring 04-08 鉛筆',
    'bring 04-08 消しゴム',
    'bring 04-08 上履き',
    'bring 04-08 体操服',
  ]);
});

it('does not ask for the things in a table of lost property', () => {
  const reading = readPrinted(
    '落とし物のお知らせ',
    '持ち主のない物は10月23日(金)に処分します。',
    table(['品物|数', '水筒|3', '帽子|5', 'タオル|12']),
  );
  expect(reading.items.filter(({ kind }) => kind === 'bring')).toEqual([]);
});

it('dates a table of things by the sentence that asks for them', () => {
  const reading = readPrinted(
    '生活科のお願い',
    '秋のおもちゃ作りをします。10月19日(月)までに持たせてください。',
    table(['材料|めやす', 'どんぐり|10こ', '紙コップ|2こ', 'たこ糸|1m']),
  );
  expect(inShort(reading)).toEqual(['bring 10-19 どんぐり', 'bring 10-19 紙コップ', 'bring 10-19 たこ糸']);
});
