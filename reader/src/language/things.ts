import { pattern, words } from './pattern';

/** A word may be written in either syllabary: ぞうきん, ゾウキン. */
function inEitherKana(source: string): string {
  return source.replace(/[ぁ-ゖァ-ヶ]/g, (kana) => {
    const code = kana.charCodeAt(0);
    return `[${kana}${String.fromCharCode(code + (code < 0x30a0 ? 0x60 : -0x60))}]`;
  });
}

const CLOTHES = `
  上履き 上履 上ばき うわばき 上靴 上ぐつ うわぐつ 室内履き 室内ばき 内履き 内ばき 外履き 外ばき 下履き ズック シューズ スリッパ
  スニーカー サンダル スパイク トレシュー ブーツ 長ぐつ ながぐつ 運動ぐつ うんどうぐつ 外ぐつ 靴下 くつ下 くつした ソックス タイツ 足袋
  体操服 体操着 体そう服 体そう着 たいそうふく たいそうぎ 体育着 たいいくぎ 運動着 ジャージ ゼッケン ユニフォーム ユニホーム ビブス
  制服 園服 標準服 私服 スモック 白衣 給食着 エプロン 三角巾 三角きん さんかくきん バンダナ マスク 帽子 ぼうし キャップ 赤白帽 紅白帽
  はちまき 鉢巻 ヘルメット 頭巾 ずきん 着替え 着がえ きがえ 下着 肌着 パンツ ズボン シャツ トレーナー スカート 上着 防寒着 防寒具
  ジャンパー コート ウェア ウエア ウインドブレーカー ウィンドブレーカー セーター パーカー ながズボン はんズボン 長袖 長そで ながそで 半袖 半そで はんそで
  パジャマ 浴衣 ゆかた 甚平 はっぴ 衣装 衣類 手袋 手ぶくろ てぶくろ 軍手 ぐんて マフラー ネックウォーマー レオタード 道着 スタイ
  水着 みずぎ ゴーグル ラッシュガード 雨具 あまぐ かっぱ がっぱ 合羽 レインコート すね当て すねあて レガース グローブ 眼鏡 めがね
  おむつ おしりふき 名札 なふだ ヘアゴム ベルト 腕時計`;
const MEALS = `
  弁当 水筒 水とう すいとう 飲み物 飲物 のみもの 飲料 お茶 麦茶 お米 マイ食器 ドリンク おにぎり おやつ お菓子 おかし 昼食 軽食 補食 主食 ごはん ご飯
  お箸 おはし スプーン フォーク コップ カップ おわん お椀 お皿 食器 ナフキン ナプキン ランチョンマット ランチマット おしぼり
  歯ブラシ 歯ぶらし はぶらし 歯みがき粉 歯磨き粉 ふきん 布巾 タッパー 哺乳瓶 ミルク 保冷剤`;
const SCHOOL_THINGS = `
  筆記用具 ひっきようぐ 筆記具 筆箱 筆ばこ ふでばこ 鉛筆 えんぴつ 消しゴム けしごむ 下敷き 下じき したじき 定規 じょうぎ ものさし
  分度器 コンパス はさみ セロテープ テープ ボンド クレヨン クレパス クーピー マジック サインペン ネームペン ボールペン 絵の具 えのぐ
  パレット 彫刻刀 粘土 ねんど 折り紙 おりがみ 画用紙 半紙 墨汁 文鎮 太筆 小筆 どうぐばこ 道具箱 道具 どうぐ 用具 教科書 きょうかしょ
  ノート ドリル プリント ファイル ワーク テキスト 問題集 辞典 辞書 地図帳 連絡帳 れんらくちょう 自由帳 じゆうちょう 手帳 しおり
  宿題 日記 作文 作品 図書 絵本 えほん 楽譜 リコーダー ハーモニカ ピアニカ カスタネット 楽器 チューナー 譜面台 メトロノーム タブレット パソコン 端末 充電器
  イヤホン クロームブック chromebook ipad そろばん 電卓 おはじき ブロック なわとび 縄跳び とびなわ 短縄 ボール ラケット バット 竹刀
  バインダー 熊手 くまで 通知表 つうちひょう あゆみ 短冊 たんざく 植木鉢 うえきばち あさがお 虫かご むしかご 虫取り網 虫めがね 星座早見 星座早見盤 スコップ シャベル`;
const BAGS = `
  ランドセル リュック ナップザック ナップサック かばん バッグ バック 手提げ 手さげ てさげ 巾着 きんちゃく ポーチ ケース ふくろ ぶくろ
  財布 さいふ 封筒 ふうとう 容器 ペットボトル パック 空き箱 あきばこ 空き缶 段ボール ダンボール トレー 新聞紙 しんぶんし 新聞 バケツ`;
const HOUSEHOLD = `
  タオル ハンカチ ティッシュ ちり紙 手ぬぐい てぬぐい 手拭い 防具 文ちん タッチペン ネット ヘアピン 日誌 受験票 スキー板 ストック 紙皿 紙コップ 飲みもの 虫取り網 双眼鏡 裁縫 さいほう 習字セット お手ふき お手拭き 雑巾 ぞうきん シート 敷物 敷き物 しきもの シーツ 布団 ふとん
  毛布 ブランケット 座布団 ざぶとん マット カバー 寝袋 洗面 石けん せっけん シャンプー 常備薬 酔い止め 日焼け止め 虫よけ 虫除け
  絆創膏 カイロ うちわ 懐中電灯 ライト カメラ スマートフォン スマホ 携帯電話 バッテリー 印鑑 はんこ 認印 通帳 保険証 母子手帳
  証明書 カード チケット 整理券 入場券 プログラム 写真 現金 小づかい 小遣い こづかい 小銭 抱っこひも どんぐり まつぼっくり 落ち葉
  毛糸 リボン ストロー 割りばし 割り箸 輪ゴム 洗濯ばさみ ハンガー 材料 プレゼント 日傘 雨傘 ボタン フェルト ビーズ モール たわし スポンジ 短なわ 長なわ さんすうセット 算数セット アルミ缶 飲み水 提供品 色紙 ぬいぐるみ 水泳帽 ポリ袋 損じはがき ベルマーク おてふき 救急箱 数珠 念珠 羽織 荷物 品物 寄贈品 交通費 扇子 懐紙 手鏡 手かがみ ひざ掛け ひざかけ 寝間着 服装 仮装 空き容器 カッター ホチキス 雑誌 ラップ アルミホイル 保護者証 入校証`;

const ENGLISH = `
  lunch snack bottle drink hat cap jacket coat raincoat waterproof wellie boot shoe trainer sneaker sock glove scarf shirt
  uniform kit costume outfit clothes clothing pyjama pajama swimsuit swimwear goggle towel sunscreen sun_cream bag backpack
  rucksack torch flashlight pillow blanket book notebook pencil pen ruler calculator folder laptop instrument recorder apron
  helmet umbrella toothbrush toiletries medication photo box shorts trousers pants top jar rug teddy smock board animal goggles tights leggings dress skirt jumper sweater fleece mat slipper toy`;

export const THINGS = [CLOTHES, MEALS, SCHOOL_THINGS, BAGS, HOUSEHOLD].join(' ');

/** Things that children bring or wear, long enough to be known anywhere in a sentence. */
export const THING_WORD = pattern`${inEitherKana(words(THINGS))}|\b${words(ENGLISH)}(?:e?s)?\b`;

/** Short words and endings that name a thing only at the end of a phrase: ごみ袋, 保護者証, のり. */
const THING_ENDING = pattern`(?:[袋靴帽服着傘筆箱鉢皿椀箸薬券証帳紙布巾芯缶瓶具本鈴縄鏡米笛](?<![配分]布|[見日基]本|[到必先帰]着|[検保認]証|風鈴|[沖]縄|汽笛|鼓笛|手紙|欧米)|セット|グッズ|用品|一式|ペン|(?:学習|勉強)する(?:もの|物)|ゴム|ピン|板|入れ|${words('のり かさ くつ はし くし ふで ひも はち あみ ふく びん ほん しん お金')})$`;

export function isThing(name: string): boolean {
  return THING_WORD.test(name) || THING_ENDING.test(name);
}

/** What stands before 持って or 用意 in a sentence and is no thing: 興味を持って, 名前を書いて, 1年生は. */
export const NO_THING = pattern`(?:${words(`
  名前 なまえ 記名 氏名 押印 サイン 体温 丸付け 願いごと 願い事 興味 関心 自信 責任 目標 めあて 余裕 ゆとり 気持ち 意識 自覚 誇り 希望
  時間 機会 習慣 思いやり 見通し 意欲 勇気 協力 理解 確認 連絡 注意 配慮 支援 声かけ 声掛け 対応 予約 申込 登録 手続き 許可 同意 検温
  世帯 親子 登園 登校 昼食後 だより 年生 準備 用意 持参 持ち物 皆様 皆さん 子ども お子さん お子様 お子さま 児童 生徒 園児 家庭 各自 全員 場合 とき 当日 保護者 おうち
  毎日 以下 下記 上記 左記 程度 こと 練習 学習 授業 活動 休養 睡眠 補給 対策 徒歩 自転車 バス 付き添い 同伴 送迎 受診 治療 学校 学年
  図工 体育 音楽 算数 国語 理科 生活科 家庭科 書写 今回 今年 今月 来週 今週 最初 詳細 内容 中身 大きさ サイズ
`)}|[方者際日組]|(?:^|の)(?:もの|物|品|人|子|時|朝|次|手|体|力|車|心|夢|印|園|ほか|他))$`;

const ENDS_IN_THING = pattern`(?:${THING_WORD}|${THING_ENDING})(?:類|一式|セット|など|等)? ?(?:[\d一二三]+.)?$`;

/** Stricter than `isThing`: 替えの靴下 is a thing, 用具の搬入 is not. */
export function endsInThing(name: string): boolean {
  return ENDS_IN_THING.test(name);
}

/** What stands over a list of things that are not to be brought. */
export const OTHER_LIST = /回収|販売|価格|景品|忘れ物|落とし物|持ち帰|献立|禁止|貸し?出|かしだし|(?:用意|購入)します/;
