import { describe, expect, test } from 'vitest';
import { inShort, readPrinted } from '../../test/read-printed';

const itemsIn = (text) =>
  inShort(readPrinted(/^[A-Z][a-z]/.test(text) ? 'School Newsletter' : '学年だより', ...text.split('\n')));

describe('a sentence announces an event', () => {
  test.each([
    [
      '10月13日(火)より給食が始まります。給食袋(ナフキン・マスク)を持たせてください。',
      ['event 10-13 給食開始', 'bring 10-13 給食袋'],
    ],
    ['10月12日(月)は祝日ですがレッスンを行います。', ['event 10-12 レッスン']],
    ['11月14日(土)に親子クッキングを計画しています。詳細は後日お知らせします。', ['event 11-14 親子クッキング']],
    [
      '10月27日(火)の5時間目に授業参観、その後14時45分から学級懇談会を行います。',
      ['event 10-27 授業参観', 'event 10-27 14:45 学級懇談会'],
    ],
    ['10月8日(木)に内科検診、15日(木)に歯科検診があります。', ['event 10-08 内科検診', 'event 10-15 歯科検診']],
    ['内科検診は10月8日、歯科検診は10月15日です。', ['event 10-08 内科検診', 'event 10-15 歯科検診']],
    [
      '10月22日(木)の生活科では、公園へどんぐり拾いに出かけます。拾ったものを入れるビニール袋が必要です。',
      ['event 10-22 どんぐり拾い', 'bring 10-22 ビニール袋'],
    ],
    [
      '冬休みは12月25日(金)から1月7日(木)までです。3学期は1月8日(金)から始まります。',
      ['event 12-25 冬休み', 'event 01-08 3学期開始'],
    ],
    ['10月の誕生会は21日です。誕生児の保護者の方は10時までにお越しください。', ['event 10-21 10:00 誕生会']],
    ['次回の練習は10/10(土)9時～12時、第二小グラウンドです。', ['event 10-10 09:00 次回の練習']],
    [
      '十月十八日(日)、午前九時より秋季昇級審査を行います。審査料三千円は十日までにお納めください。',
      ['submit 10-10 審査料', 'event 10-18 09:00 秋季昇級審査'],
    ],
  ])('%s', (text, items) => expect(itemsIn(text)).toEqual(items));
});

describe('a short day or a closure is the news of its day', () => {
  test.each([
    ['10月22日(木)は職員研修のため、13時30分下校となります。', ['event 10-22 13:30 職員研修 13時30分下校']],
    ['10/17(土)は体育館が使えないため、練習はありません。', ['event 10-17 練習はありません']],
    [
      '10月30日(金)は園内研修のため、14時降園となります。預かり保育はありません。',
      ['event 10-30 14:00 園内研修 14時降園'],
    ],
    [
      '台風の接近により、明日2日(金)は臨時休校とします。予定していた遠足は9日(金)に実施します。',
      ['event 10-02 臨時休校', 'event 10-09 遠足'],
    ],
    [
      '11月3日(火・祝)は文化の日のため休講です。振替レッスンは11月5日(木)16:00～行います。',
      ['event 11-03 休講', 'event 11-05 16:00 振替レッスン'],
    ],
    ['年末年始(12/29〜1/3)は休園となります。', ['event 12-29 休園']],
    ['10月9日(金)は、午前保育です。11時30分にお迎えをお願いします。', ['event 10-09 11:30 午前保育']],
  ])('%s', (text, items) => expect(itemsIn(text)).toEqual(items));
});

describe('a changed date is the new date alone, and a rain date stands apart', () => {
  test.each([
    [
      '10月8日(木)に予定していた町たんけんですが、都合により15日(木)に行うことになりました。',
      ['event 10-15 町たんけん'],
    ],
    [
      '10月7日に予定しておりました遠足は、10月21日(水)に延期となりました。持ち物に変更はありません。',
      ['event 10-21 遠足'],
    ],
    ['遠足の日にちが10月7日から10月21日に変わりました。', ['event 10-21 遠足']],
    ['10/11(日)の試合、集合時間が8:00→7:30に変更になりました！', ['event 10-11 07:30 試合']],
    [
      '10月27日(火)、5・6年生は陸上記録会に参加します。体操服で登校し、お弁当と水筒を持たせてください。予備日は29日(木)です。',
      [
        'event 10-27 陸上記録会',
        'bring 10-27 体操服',
        'bring 10-27 お弁当',
        'bring 10-27 水筒',
        'event 10-29 陸上記録会の予備日(雨天時)',
      ],
    ],
    [
      '運動会は10月17日(土)に行います。雨天の場合は翌日に順延します。翌週の月曜日は振替休業日です。',
      ['event 10-17 運動会', 'event 10-18 運動会の予備日(雨天順延)', 'event 10-19 振替休業日'],
    ],
    ['10月26日(月)は、24日(土)の学習発表会の代休です。', ['event 10-24 学習発表会', 'event 10-26 学習発表会の代休']],
  ])('%s', (text, items) => expect(itemsIn(text)).toEqual(items));
});

describe('a paper or a payment is due', () => {
  test.each([
    ['教材費1,200円を集金袋に入れて、10月22日(木)までに提出してください。', ['submit 10-22 教材費']],
    ['申込は10月5日(月)から受け付けます。締切は16日(金)です。', ['submit 10-16 申込']],
    [
      'アンケートは10月9日までにオンラインで、同意書は10月16日までに紙で提出してください。',
      ['submit 10-09 アンケート', 'submit 10-16 同意書'],
    ],
    ['会費3,000円は、10月10日(土)の練習の際に会計までお願いします。', ['submit 10-10 会費']],
    [
      '合宿の保険料(800円)と参加承諾書を、10/9(金)の練習時に提出してください。',
      ['submit 10-09 合宿の保険料・参加承諾書'],
    ],
    [
      '10月分の絵本代(450円)は、8日に集金袋をお渡ししますので、15日までにお支払いください。',
      ['submit 10-15 10月分の絵本代'],
    ],
    ['集金袋を5日に配付しますので、7日(水)〜9日(金)の間に持たせてください。', ['submit 10-09 集金袋']],
    ['写真の注文は10月20日(火)をもって締め切らせていただきます。', ['submit 10-20 写真の注文']],
    ['アンケートへのご協力をお願いします。回答期限は10月12日(月)23:59です。', ['submit 10-12 23:59 アンケート']],
    ['10/9(金)に通知表を持ち帰ります。押印の上、10/13(火)に返却してください。', ['submit 10-13 通知表']],
    ['10月中に、健康保険証のコピーを提出してください。', ['submit 10-31 健康保険証のコピー']],
    [
      '修学旅行の積立金15,000円を、10月26日(月)にご指定の口座より引き落とさせていただきます。',
      ['submit 10-26 修学旅行の積立金'],
    ],
    [
      '11月14日(土)の学習発表会の座席希望調査を配付しました。10月30日(金)が提出期限です。',
      ['submit 10-30 学習発表会の座席希望調査', 'event 11-14 学習発表会'],
    ],
    [
      '漢字検定(11/6実施)の申込締切は10/9です。受検料2,000円を添えて申し込んでください。',
      ['submit 10-09 漢字検定の申込', 'event 11-06 漢字検定'],
    ],
    ['申込期間：10月5日(月)10:00〜10月16日(金)17:00', ['submit 10-16 17:00 申込']],
    [
      '中間テストは10月14日(水)・15日(木)の2日間です。数学のワークは初日に提出です。',
      ['event 10-14 中間テスト', 'submit 10-14 数学のワーク'],
    ],
    [
      '■提出物\n・保健調査票\n・緊急連絡カード\n10月9日(金)までに担任へ提出してください。',
      ['submit 10-09 保健調査票', 'submit 10-09 緊急連絡カード'],
    ],
    [
      '次の書類を10月9日(金)までに提出してください。\n①家庭環境調査票\n②口座振替依頼書',
      ['submit 10-09 家庭環境調査票', 'submit 10-09 口座振替依頼書'],
    ],
    ['【提出期限】10月9日(金)\n【提出先】担任\n【提出物】就学援助申請書', ['submit 10-09 就学援助申請書']],
  ])('%s', (text, items) => expect(itemsIn(text)).toEqual(items));
});

describe('things are asked for, each on the day of its event', () => {
  test.each([
    ['10月20日(火)には、お弁当の準備をお願いします。', ['bring 10-20 お弁当']],
    [
      '図工で使用しますので、10月14日(水)までに、毛糸、リボン、ボタン、色紙などをご準備ください。',
      ['bring 10-14 毛糸', 'bring 10-14 リボン', 'bring 10-14 ボタン', 'bring 10-14 色紙'],
    ],
    [
      '10月16日(金)の参観日には、スリッパと保護者証をお忘れなく。自転車での来校はご遠慮ください。',
      ['event 10-16 参観日', 'bring 10-16 スリッパ', 'bring 10-16 保護者証'],
    ],
    ['お昼寝布団は10月9日(金)に持ち帰り、13日(火)にお持ちください。', ['bring 10-13 お昼寝布団']],
    [
      '10月19日(月)から23日(金)までは読書週間です。読書カードを配りますので、26日(月)に持たせてください。',
      ['event 10-19 読書週間', 'bring 10-26 読書カード'],
    ],
    [
      '11月7日(土)の音楽会当日は、上は白のシャツ、下は黒か紺のズボンまたはスカートを着用させてください。',
      ['event 11-07 音楽会', 'bring 11-07 白のシャツ', 'bring 11-07 ズボンまたはスカート'],
    ],
    [
      'あしたは、ずこうで つかう あきばこと、のりと、はさみを もってきてね。',
      ['bring 10-02 あきばこ', 'bring 10-02 のり', 'bring 10-02 はさみ'],
    ],
    [
      '来週から図工で「コロコロガーレ」を作ります。空き箱やトイレットペーパーの芯などを集めておいてください。9日(金)までに持たせてください。',
      ['bring 10-09 空き箱', 'bring 10-09 トイレットペーパーの芯'],
    ],
    [
      '10月23日(金)に芋掘りに行きます。汚れてもよい服装で登園させてください。長靴とビニール袋(2枚)もお願いします。',
      ['event 10-23 芋掘り', 'bring 10-23 汚れてもよい服装', 'bring 10-23 長靴', 'bring 10-23 ビニール袋'],
    ],
    [
      '発表会の衣装として、白いTシャツと黒いズボンをご家庭でご用意いただき、11月6日(金)までに園へお持ちください。',
      ['bring 11-06 白いTシャツ', 'bring 11-06 黒いズボン'],
    ],
    [
      '明日は校外学習です。8時10分までに登校させてください。リュックサックで登校します。',
      ['event 10-02 08:10 校外学習', 'bring 10-02 リュックサック'],
    ],
    [
      '10月17日(土)に運動会を開催します。お弁当はいりませんが、水筒は必ず持たせてください。',
      ['event 10-17 運動会', 'bring 10-17 水筒'],
    ],
    [
      '10月20日(火)に遠足に行きます。おやつ(200円以内)、敷物、雨具を用意してください。おもちゃやお金は持ってきてはいけません。',
      ['event 10-20 遠足', 'bring 10-20 おやつ', 'bring 10-20 敷物', 'bring 10-20 雨具'],
    ],
    [
      '10がつ 7にち(すい)は、こうえんへ いきます。すいとうと たんけんバッグを もってきましょう。',
      ['event 10-07 こうえんへ行く', 'bring 10-07 すいとう', 'bring 10-07 たんけんバッグ'],
    ],
    [
      '●遠足について\n日にち　10月21日(水)\n行き先　市立動物園\n集合　8:45　園庭\n服装　体操服、カラー帽子、履き慣れた靴\n持ち物　リュック(お弁当・水筒・おしぼり・敷物)',
      [
        'event 10-21 08:45 遠足',
        'bring 10-21 体操服',
        'bring 10-21 カラー帽子',
        'bring 10-21 履き慣れた靴',
        'bring 10-21 リュック',
        'bring 10-21 お弁当',
        'bring 10-21 水筒',
        'bring 10-21 おしぼり',
        'bring 10-21 敷物',
      ],
    ],
    [
      '●遠足について\n10月21日(水)に行きます。\n＜持ち物＞\n・お弁当　・水筒　・敷物\n・雨具(折りたたみ傘かレインコート)\n・ハンカチ、ティッシュ\n※おやつはありません。',
      [
        'event 10-21 遠足',
        'bring 10-21 お弁当',
        'bring 10-21 水筒',
        'bring 10-21 敷物',
        'bring 10-21 雨具',
        'bring 10-21 ハンカチ',
        'bring 10-21 ティッシュ',
      ],
    ],
    [
      '・10月7日(水)…避難訓練\n・10月9日(金)…お誕生日会(お弁当はいりません)\n・10月15日(木)…さつまいも掘り(長靴、軍手、ビニール袋)',
      [
        'event 10-07 避難訓練',
        'event 10-09 お誕生日会',
        'event 10-15 さつまいも掘り',
        'bring 10-15 長靴',
        'bring 10-15 軍手',
        'bring 10-15 ビニール袋',
      ],
    ],
  ])('%s', (text, items) => expect(itemsIn(text)).toEqual(items));
});

describe('English letters read alike', () => {
  test.each([
    [
      'On Friday, October 9, students may come to school in pajamas for Pajama Day.',
      ['event 10-09 Pajama Day', 'bring 10-09 pajamas'],
    ],
    [
      'Wednesday, October 14 is an early release day. Dismissal is at 12:30 p.m.',
      ['event 10-14 12:30 early release day'],
    ],
    ['The book fair runs from October 19 to 23 in the library.', ['event 10-19 book fair']],
    [
      'Our class will visit the fire station on Tuesday, Oct. 13. We leave at 9:00 a.m. Each child needs a sack lunch and a jacket.',
      ['event 10-13 09:00 visit the fire station', 'bring 10-13 sack lunch', 'bring 10-13 jacket'],
    ],
    ['Half term is 26 - 30 October. Pupils return on Monday 2 November.', ['event 10-26 Half term']],
    [
      'Upcoming Events\nOct 8 – Spelling Bee, 10:00 am\nOct 12 – No School\nOct 16 – Yearbook orders due\nOct 20: Field Trip (bring lunch and a water bottle)',
      [
        'event 10-08 10:00 Spelling Bee',
        'event 10-12 No School',
        'submit 10-16 Yearbook orders',
        'event 10-20 Field Trip',
        'bring 10-20 lunch',
        'bring 10-20 water bottle',
      ],
    ],
    [
      'Picture Day is on Thursday, October 8. Order forms are due October 6.',
      ['submit 10-06 Order forms', 'event 10-08 Picture Day'],
    ],
    [
      'Please make sure your child brings a named water bottle, sun hat and indoor shoes on 9 October.',
      ['bring 10-09 named water bottle', 'bring 10-09 sun hat', 'bring 10-09 indoor shoes'],
    ],
    [
      'Our Harvest Festival will take place on 14th October at 2pm. Donations of tinned food should be brought in by 12th October.',
      ['bring 10-12 tinned food', 'event 10-14 14:00 Harvest Festival'],
    ],
    ['Library books must be returned by October 9.', ['bring 10-09 Library books']],
  ])('%s', (text, items) => expect(itemsIn(text)).toEqual(items));
});

describe('nothing is asked of the family', () => {
  test.each([
    '体育館工事のため、10月の体操教室はお休みします。',
    '11月2日(月)は都民の日ですが、通常どおり授業を行います。',
    '10月15日(木)以降のキャンセルは、キャンセル料がかかります。',
    '結果は11月上旬にお知らせします。',
    '平成31年4月2日から令和2年4月1日生まれのお子さんが対象です。',
    'お迎えの時間が変更になる場合は、必ず16時までにご連絡ください。',
    '提出がまだの方は、明日必ず持たせてください。',
    'Please note that the swimming lesson on 8 October has been cancelled.',
    'ご家庭で不要になったタオルがありましたら、園へお譲りください。',
    'インフルエンザの予防接種を受けた方は、園までお知らせください。',
    '爪は短く切っておいてください。持ち物にはすべて記名をお願いします。',
    '早寝・早起きを心がけ、時間に余裕を持って登校させてください。',
    'ハンカチ、ティッシュは毎日忘れずに持たせましょう。',
    '先日お知らせした10月10日(土)の親子レクは、感染症拡大のため中止となりました。',
    '寒くなりますが、フード付きの上着は避けてください。',
  ])('%s', (text) => expect(itemsIn(text)).toEqual([]));
});

describe('a sentence may leave its subject unsaid', () => {
  test.each([
    [
      '第3回運営委員会は9月12日に行われました。次回は11月7日(土)10時から図書室で行います。',
      ['event 11-07 10:00 運営委員会'],
    ],
    ['今月のお弁当の日は14日(水)です。', ['bring 10-14 お弁当']],
    ['商品は11月10日頃お渡しします。', []],
  ])('%s', (text, items) => expect(itemsIn(text)).toEqual(items));
});

describe('a word in passing does not hide what the sentence is about', () => {
  test.each([
    ['10月9日(金)にマナー講座を行い、電話のかけ方を学びます。', ['event 10-09 マナー講座']],
    ['10月9日(金)は1年生を迎える会のあと全校で公園へ歩きます。', ['event 10-09 1年生を迎える会']],
    ['出欠の返事を13日(火)までにいただけますか。', ['submit 10-13 出欠の返事']],
    ['利用予定表…10月9日(金)まで。', ['submit 10-09 利用予定表']],
    ['感想アンケートの期限は、当初の21日から23日(金)に延ばします。', ['submit 10-23 感想アンケート']],
    ['Kindly send back the reply slip by the 12th.', ['submit 10-12 reply slip']],
  ])('%s', (text, items) => expect(itemsIn(text)).toEqual(items));
});
