import { RADICALS } from '@otayori/core/search/fold';

/** NFKC would turn these into digits or brackets that read as part of a date. */
const KEPT = /[①-⑳㊊-㊐㊀-㊉…‥]/u;

/** Each character of the first string stands for the one below it. */
const LOOK_ALIKES = [
  // Dashes and dots
  ['〜∼˜‐‑‒−–﹣･·∶', '~~~------・・:'],
  // Radicals that NFKC leaves alone, which some PDF writers put in place of kanji
  RADICALS,
  // Chinese forms, which a recogniser trained on both scripts returns for Japanese ones
  [
    '时间动运园长级组业习练记资费纳缔场开关发书员务给认确请说谈诊检查',
    '時間動運園長級組業習練記資費納締場開関発書員務給認確請説談診検査',
  ],
  [
    '备准图乐绘语话读题预饮饭馆车铁电银现贷买货项顺类观览见亲访问闭阅',
    '備準図楽絵語話読題予飲飯館車鉄電銀現貸買貨項順類観覧見親訪問閉閲',
  ],
  [
    '绝终结续统缘纸线约红绳针钱笔节简筒齿龄岁儿对导应实验险难灾训议讲',
    '絶終結続統縁紙線約紅縄針銭筆節簡筒歯齢歳児対導応実験険難災訓議講',
  ],
  [
    '试调课证许设计诞课赛轮转连进过远选递邮乡华荣营药处变报扫择换据播',
    '試調課証許設計誕課賽輪転連進過遠選逓郵郷華栄営薬処変報掃択換据播',
  ],
  [
    '內每步歲戶稅說銳綠錄黑姬晚增德卷值污涉溫狀產絕脫舍吳强别单带收假',
    '内毎歩歳戸税説鋭緑録黒姫晩増徳巻値汚渉温状産絶脱舎呉強別単帯収仮',
  ],
  [
    '测閱斷济巢顺戲徵驗净樣决穗缘圖曰师產贊遗赠额频颜风飞马鱼鸟东丽为举义乡亚产众优传伤们价仪',
    '測閲断済巣順戯徴験浄様決穂縁図日師産賛遺贈額頻顔風飛馬魚鳥東麗為挙義郷亜産衆優伝傷們価儀',
  ],
] as const;

const PLAIN_FORM = new Map(LOOK_ALIKES.flatMap(([odd, plain]) => [...odd].map((char, at) => [char, plain[at]])));

/** Kanji and katakana that look the same. */
const KATAKANA_TWINS = { 力: 'カ', 夕: 'タ', 卜: 'ト', 口: 'ロ', 工: 'エ', 二: 'ニ', 八: 'ハ', 才: 'オ', 千: 'チ' };
const katakanaTwin = (kanji: string): string => KATAKANA_TWINS[kanji as keyof typeof KATAKANA_TWINS];

/** Misreadings that only their neighbours give away. No replacement changes the length. */
const MISREADINGS: [RegExp, (found: string) => string][] = [
  [/(?<=[ァ-ヺ])[一―—-](?=[ァ-ヺ])|(?<=[ァ-ヺ])一(?![\p{sc=Han}つ])/gu, () => 'ー'], // プ一ル
  [/(?<!\p{sc=Han})[力夕卜口工二八才千](?=[ァ-ヺー]{2})|(?<=[ァ-ヺー])[力夕卜口工](?!\p{sc=Han})/gu, katakanaTwin], // 力ード
  [/(?<![ァ-ヺー])ー(?=[月日時年人部式緒斉般覧])/gu, () => '一'], // ー日
  [/(?<![ァ-ヺー])ニ(?=[月日十時年])|(?<=十)ニ/gu, () => '二'], // 十ニ月
  [/(?<=[協体学努入])カ(?![ァ-ヺー])/gu, () => '力'], // 体カテスト
  [/(?<=\d)[Oo〇](?=[\d月日時分円:/])|(?<=\d:\d?)[Oo]{1,2}(?![a-z])/gu, (found) => '0'.repeat(found.length)], // 1O月
  [/(?<![a-zA-Z])[lI](?=\d?[月日時]|\d[:/])/gu, () => '1'], // l0月
  [/(?<=\d月 ?\d{1,2} ?)[目口](?= ?[(まにのはか~]| |$)|(?<=\d ?)[目口恒且](?= ?\([月火水木金土日]\))/gu, () => '日'], // 5月22目
  [/(?<=\()[士±](?=\))|士(?=曜)/gu, () => '土'],
  [/(?<=[\d日] ?\()[目曰口](?=\))/gu, () => '日'],
  [/(?<=[\d日] ?\()本(?=\))/gu, () => '木'],
  [/(?<=[\d日] ?\()全(?=\))/gu, () => '金'],
  [/(?<=[\d日] ?\()永(?=\))/gu, () => '水'],
  [
    /[へべぺ](?=[ァ-ヺ]{2}(?<!バス))(?<![^ -~、。].)|(?<=[ァ-ヺー])[べぺ](?=[ァ-ヺー])/gu,
    (kana) => String.fromCharCode(kana.charCodeAt(0) + 0x60),
  ], // べスト
  [/合(?=和 ?[\d元一二三四五六七八九十])/gu, () => '令'],
  [/(?<=[\d日] ?\()末(?=\))/gu, () => '木'],
  [/(?<=\d )±(?= )/gu, () => '土'],
  [/了(?=[ァ-ヺ]{2})(?<![終完修]了)|(?<=[ァ-ヺ]{2})了(?!承|解)/gu, () => 'ア'],
  [/(?<=[ァ-ヺ])一(?=[場板部]|$)/gu, () => 'ー'],
  [/<(?=らい|ださい)|(?<=[ぁ-ん])<(?=[^<>]*$)/gu, () => 'く'],
  [/(?<=[\d日)時分])[へヘ一](?= ?\d{1,2}[月日:時])|(?<=\d:\d\d)[へヘ一](?![\p{L}])/gu, () => '~'], // 21日へ8月31日
  [/[メ×✕](?=切)/gu, () => '〆'],
  [/(?<=\d);(?=\d\d)/gu, () => ':'],
];

function plainForm(char: string): string {
  const folded = KEPT.test(char) ? char : char.normalize('NFKC');
  const sameLength = folded.length === char.length ? folded : char;
  return PLAIN_FORM.get(sameLength) ?? (/\s/.test(sameLength) ? ' ' : sameLength);
}

/** Plain widths and forms, with the usual misreadings put right. Every character keeps its offset. */
export function cleanText(text: string): string {
  const plain = text.replace(/[^ -~ぁ-ゖァ-ヺ]/gu, plainForm);
  return MISREADINGS.reduce((mended, [misreading, mend]) => mended.replace(misreading, mend), plain);
}
