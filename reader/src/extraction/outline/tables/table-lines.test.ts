import { expect, it } from 'vitest';
import { table } from '../../../../test/print-page';
import { inShort, readPrinted } from '../../../../test/read-printed';

it('names a payment by the column that holds its name, whatever that is headed', () => {
  const reading = readPrinted(
    '後期の集金について',
    table([
      '回|口座振替日|内訳|合計',
      '第4回|10月13日(火)|給食費・教材費|6,200円',
      '第5回|11月10日(火)|給食費|4,800円',
      '第6回|12月10日(木)|給食費・積立金|7,800円',
    ]),
  );
  expect(inShort(reading)).toEqual([
    'submit 10-13 給食費・教材費',
    'submit 11-10 給食費',
    'submit 12-10 給食費・積立金',
  ]);
});

it("makes each paper of a table due on its row's day", () => {
  const reading = readPrinted(
    '就学に必要な書類について',
    '次の書類をそろえてください。',
    table([
      'No.|名前|だれが|いつまで',
      '1|家庭調査票|全員|10月9日(金)',
      '2|口座振替依頼書|全員|10月16日(金)',
      '3|アレルギー調査|該当者|10月16日(金)',
    ]),
  );
  expect(inShort(reading)).toEqual([
    'submit 10-09 家庭調査票',
    'submit 10-16 口座振替依頼書',
    'submit 10-16 アレルギー調査',
  ]);
});

it('asks for a packed lunch on the days that are ticked under its heading', () => {
  const reading = readPrinted(
    'サッカー部 10月の予定',
    table([
      '日|相手|グラウンド|集合|お弁当',
      '10/4(日)|青葉FC|市民球場|8:00|要',
      '10/11(日)|北斗SC|河川敷|12:30|不要',
      '10/18(日)|市長杯|総合公園|7:30|要',
    ]),
  );
  expect(inShort(reading)).toEqual([
    'event 10-04 08:00 青葉FC',
    'bring 10-04 お弁当',
    'event 10-11 12:30 北斗SC',
    'event 10-18 07:30 市長杯',
    'bring 10-18 お弁当',
  ]);
});

it('reads numbered steps as deadlines and events', () => {
  const reading = readPrinted(
    '入会までの流れ',
    table([
      'STEP1|10月9日(金)まで|申込書を提出',
      'STEP2|10月17日(土)|親子面接',
      'STEP3|10月30日(金)まで|入会金の振込',
      'STEP4|11月7日(土)|入会説明会',
    ]),
  );
  expect(inShort(reading)).toEqual([
    'submit 10-09 入会までの流れの申込書',
    'event 10-17 親子面接',
    'submit 10-30 入会金の振込',
    'event 11-07 入会説明会',
  ]);
});

it('names work to hand in after its subject', () => {
  const reading = readPrinted(
    '中間テスト範囲表',
    '中間テストは10月15日(木)に行います。',
    table([
      '教科|範囲|提出物|提出日',
      '国語|p.10〜45|漢字ノート|10/15',
      '数学|p.50〜88|ワーク|10/16',
      '理科|p.3〜30|レポート|10/19',
    ]),
  );
  expect(inShort(reading)).toEqual([
    'event 10-15 中間テスト',
    'submit 10-15 国語の漢字ノート',
    'submit 10-16 数学のワーク',
    'submit 10-19 理科のレポート',
  ]);
});

it('gives a day the month that stands beside it', () => {
  const reading = readPrinted(
    'PTAだより',
    '今後の活動',
    table(['10月|10日(土)|ベルマーク集計', '^|24日(土)|校庭の草取り', '11月|7日(土)|バザー', '12月|5日(土)|もちつき']),
  );
  expect(inShort(reading)).toEqual([
    'event 10-10 ベルマーク集計',
    'event 10-24 校庭の草取り',
    'event 11-07 バザー',
    'event 12-05 もちつき',
  ]);
});

it('reads a table whose columns are the records', () => {
  const reading = readPrinted(
    '親子水泳教室のご案内',
    table([
      '|Aコース|Bコース',
      '日にち|10月10日(土)|10月24日(土)',
      '時間|9:30〜11:00|13:30〜15:00',
      '対象|1・2年|3・4年',
      '申込|10月5日(月)まで|10月19日(月)まで',
    ]),
  );
  expect(inShort(reading)).toEqual([
    'submit 10-05 親子水泳教室の申込',
    'event 10-10 09:30 親子水泳教室 Aコース',
    'submit 10-19 親子水泳教室の申込',
    'event 10-24 13:30 親子水泳教室 Bコース',
  ]);
});

it("titles the days of a rota with the notice's subject", () => {
  const reading = readPrinted(
    '旗当番のお知らせ',
    table(['日付|正門|交差点', '10/5(月)|山田|佐藤', '10/6(火)|鈴木|高橋', '10/7(水)|田中|伊藤', '10/8(木)|渡辺|中村']),
  );
  expect(inShort(reading)).toEqual([
    'event 10-05 旗当番 山田',
    'event 10-06 旗当番 鈴木',
    'event 10-07 旗当番 田中',
    'event 10-08 旗当番 渡辺',
  ]);
});

it("adds a column's heading to the name where it says what happens", () => {
  const reading = readPrinted(
    '進路だより',
    table([
      '高校名|説明会|申込期限',
      '県立北高校|10月17日(土)|10月9日(金)',
      '青葉学園|10月24日(土)|10月16日(金)',
      '市立工業高校|11月7日(土)|不要',
    ]),
  );
  expect(inShort(reading)).toEqual([
    'submit 10-09 県立北高校の申込',
    'submit 10-16 青葉学園の申込',
    'event 10-17 県立北高校 説明会',
    'event 10-24 青葉学園 説明会',
    'event 11-07 市立工業高校 説明会',
  ]);
});

it('keeps apart the days of each class', () => {
  const reading = readPrinted(
    'クラス別のお知らせ',
    table([
      'クラス|ひよこ|うさぎ|ぞう',
      '保育参観|10/6(火)|10/7(水)|10/8(木)',
      '写真撮影|10/13(火)|10/13(火)|10/14(水)',
    ]),
  );
  expect(inShort(reading)).toEqual([
    'event 10-06 保育参観 ひよこ',
    'event 10-07 保育参観 うさぎ',
    'event 10-08 保育参観 ぞう',
    'event 10-13 写真撮影 ひよこ',
    'event 10-13 写真撮影 うさぎ',
    'event 10-14 写真撮影 ぞう',
  ]);
});

it('reads two records on one row', () => {
  const reading = readPrinted(
    '10月の予定',
    table(['行事|日にち|行事|日にち', '身体測定|6日(火)|誕生会|21日(水)', '避難訓練|9日(金)|ハロウィン|30日(金)']),
  );
  expect(inShort(reading)).toEqual([
    'event 10-06 身体測定',
    'event 10-09 避難訓練',
    'event 10-21 誕生会',
    'event 10-30 ハロウィン',
  ]);
});

it("gives a lesson's things their day, and makes no event of the lesson", () => {
  const reading = readPrinted(
    '学年だより 10月号',
    'こんな物を使います',
    table([
      '教科|準備する物|いつから',
      '図工|絵の具セット|10/6(火)',
      '書写|習字道具|10/13(火)',
      '体育|なわとび|10/20(火)',
    ]),
  );
  expect(inShort(reading)).toEqual(['bring 10-06 絵の具セット', 'bring 10-13 習字道具', 'bring 10-20 なわとび']);
});

it("takes no item from a treasurer's report", () => {
  const reading = readPrinted(
    '学年会計のお知らせ',
    '1学期の会計を報告します。',
    table(['月日|摘要|支出', '4/20|漢字ドリル|380円', '6/12|遠足バス代|1,200円']),
    '2学期の教材費は10月15日(木)に引き落とします。',
  );
  expect(inShort(reading)).toEqual(['submit 10-15 2学期の教材費']);
});

it('keeps the rows of a table without rules together', () => {
  const reading = readPrinted(
    '児童館だより 10月号',
    table(
      [
        'イベント名|いつ|どこで|だれ|もちもの',
        'スライムをつくろう|10/7(水) 15:30〜|工作室|小学生|タオル',
        'ドッジボール|10/17(土) 10:00〜|ホール|3年以上|うわばき、すいとう',
        'おばけやしき|10/31(土) 14:00〜|全館|だれでも|なし',
      ],
      { across: false, down: false },
    ),
  );
  expect(inShort(reading)).toEqual([
    'event 10-07 15:30 スライムをつくろう',
    'bring 10-07 タオル',
    'event 10-17 10:00 ドッジボール',
    'bring 10-17 うわばき',
    'bring 10-17 すいとう',
    'event 10-31 14:00 おばけやしき',
  ]);
});

it('repeats an entry for other grades where a ditto stands', () => {
  const reading = readPrinted(
    '保健だより 10月',
    '10月の保健行事',
    table([
      '6日(火)|体重測定|1〜3年|体育着を忘れずに',
      '7日(水)|〃|4〜6年|〃',
      '15日(木)|色覚検査|4年希望者|申込書は9日まで',
    ]),
  );
  expect(inShort(reading)).toEqual([
    'event 10-06 体重測定',
    'bring 10-06 体育着',
    'event 10-07 体重測定',
    'bring 10-07 体育着',
    'submit 10-09 申込書',
    'event 10-15 色覚検査',
  ]);
});
