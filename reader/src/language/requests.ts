import { anyOf } from './pattern';

/** Asking that something be brought. The request form matters: 園で用意します asks for nothing. */
export const BRINGING = anyOf([
  // 持たせて, 持ってくる, お持ちください, ご持参
  /持たせ|持って(?:き|来|くる|こ[さら]|いき|行き|いく|行く|集合|参加|お越し)|お持ち(?!帰|の|で|し)|ご?持参|携行|お預け/,
  // ご用意ください, 準備をお願いします
  /ご?(?:用意|準備)(?:くださ|を?して(?=、|くだ|お[いき]|いただ|[き来]|持|ほし|ね|あげ|もら)|[をも]?(?:よろしく)?お願い|ください|願い|いただ[きけく]|の(?:うえ|上|ほど)|しましょう|する(?:こと|よう)|が必要|をお忘れ|を[。!]?$)/,
  // 忘れずに, お忘れになりませんよう
  /(?<=[をも]、?)お?忘れ(?:ず|な[いく]|になりません)/,
  // 着用, はかせて
  /着用|着せて|着て来|着てく|[は履]かせて|[は履]いて[き来く]|かぶらせ|かぶって[き来く]/,
]);

/** Words that ask for a thing only where a known thing stands before them, since they are as often about something else. */
export const MAYBE_BRINGING = anyOf([
  // 忘れずに, が必要です, を使います
  /いただけると助かり|お?忘れ(?:ず|な[いく]|た場合|ると)|必要(?:です|と|に)|[い要]ります|使います|使用します|使う予定/,
  // をお願いします, 提出, 返却, 追加
  /お願い|提出|お出し|出して|お届け|届けて|返却(?!日|期)|返し[てま]|お返し(?!(?:いた)?しま)|お預かり(?:いた)?します|着ての|お?戻し|運んで|搬入|運び[入込]|(?<=に)まとめ|置かせて|お貸し(?:く|いただ)|お入れく|補充|追加|だけで(?:大丈夫|結構|かまい)|ご?提示|集め(?:ます|て[いお])|入れて(?:くだ|お[いき])/,
  // 運動靴で登園, 鈴を付けて登校, 帽子をかぶります
  /(?<=[服着]で)行います|(?<=[でて][、の]?)(?:登[校園所]|お越し|ご?参加|[来き]て|[来き]ましょう|集合|おいで|いらして|ご来[校園場]|過ごし)|[は履]きま[すし]|着ま[すし]|かぶりま[すし]|持って(?:、|くだ)|(?:着|[は履]い|かぶっ)て、/,
]);

/** After a request's verb, what turns it round: 持たせないで, ご用意は不要, 持参には及びません. */
export const NOT_AFTER_ALL =
  /^[^、。]{0,10}?(?:ないで|ないよう|ません|不要|なくて|ご?遠慮|禁止|不可|控え|ありがとう|ました|いけない|方は|人は|場合|際は|[すり]か)/;

/** What is done to a thing before it is brought, and so leaves it the thing meant: 洗って, 記名の上, 袋に入れて. */
export const PREPARING =
  /(?:(?:名前|なまえ|印|はんこ|サイン|記名|洗濯|丸付け|充電)を?)?(?:洗[っい]|乾か[しせ]|かわかし|記名し?|書[いき]|かい|入れ|いれ|詰め|まとめ(?:にし)?|付け|つけ|貼[っり]|集め|たたん|切[っり]|開[いき]|[そ揃]ろ?え|用意し?|準備し?|購入し?|充電し|押し|おし|記入し?|添え|[す捨]て|[は履]い|着|かぶ[っり]|はさん|下げ|さげ|かけ|持っ|縫い|確認し?|を?し)(?:ていただき|いただき|てから|[てで]|の(?:うえ|上)|(?=、))、?/;

/** Any other verb that ends a clause: 確かめ、, 読んで, 使いますので. */
export const OTHER_VERB =
  /[\p{sc=Han}ぁ-ん](?:て(?![もの]|い[るた]|あ[るっ])|[んい]で|たら|ので|ため[、に]|ますが|ません)|\p{sc=Han}[ぁ-ん]{0,2}[しめきりみびえけげせれい]、/u;

/** Words that describe a thing and belong in its name: 汚れてもよい服, 白いタイツ. */
export const DESCRIBING =
  /(?:(?:汚|よご|ぬ|濡)れても(?:よ|良|い)い|(?:動き|歩き|脱ぎ着し)やすい|(?:[は履]き|使い)慣れた|[白黒赤青古]い|[白黒]っぽい|大きい|小さい|暖かい|新しい|透明な)$/;

/** Asking that something be brought or worn, in English. What is asked for follows. */
export const ENGLISH_BRINGING =
  /\b(?:bring(?:s|ing)?(?: in| along)?|wear(?:s|ing)?|pack|needs?|(?:send|come|arrive|meet)\b(?:[^.;]|\.\d|[ap]\.m\.){0,50}? with|send(?: in)?|dress(?:ed)? (?:up |your child |them )?in|(?:don['’]t|not) forget|remember|come (?:to school )?in|(?:should|must|to|child) ha(?:ve|s)(?= an? | their ))\b(?! to\b)/i;

/** The same in the passive, where the thing stands before: books must be returned. */
export const ENGLISH_BROUGHT =
  /\b(?:(?:should|must|can|may|to) be (?:brought|sent|worn|returned|dropped)|(?:is|are|will be) (?:required|needed|due back))\b/i;

/** The end of a sentence that tells the family to do something, whatever its verb. */
export const INSTRUCTING =
  /(?:ください(?:ね|ませ)?|お?願い(?:いた)?します|願います|ましょう|こと|てね|ように|回収(?:いた)?します|送ります|必要です)[。!♪ ]*$/;

/** What may be asked of a thing without its leaving home: 確認してください, 記名をお願いします. */
export const STAYS_HOME =
  /確認|確かめ|点検|見て|見直|ご覧|切っ|持ち帰|購入|買|販売|配[布付り]|保管|洗っ|洗わ|洗濯|記名|名前|記入|書い|控え|避け|さけ|やめ|遠慮|読[んみ]|数え|整理|練習|調[節整]|選[んび]|検討|注意|気を付|気をつ|相談|連絡|知らせ|申|注文|協力|すませ|済ませ|大切|作っ|遊|食べ|飲ま|ないで|ないよう|ません/;
