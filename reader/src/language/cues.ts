/** A thing or an event that is ruled out. */
export const RULED_OUT =
  /不要|禁止|不可|厳禁|いりません|要りません|必要(?:は|も)?(?:ありません|ございません|なし|ない)|なし|無し|ご遠慮|使いません|使えません|できません|\b(?:no|not|never|without)\b|n['’]t\b/i;

/** A thing that the school hands out. */
export const SUPPLIED =
  /(?:園|学校|こちら|教室|会場|主催者?|クラブ|宿|部|チーム|スタジオ|当方|会)(?:側)?(?:で|が|にて|から)[^、。]{0,6}(?:(?:用意|準備|購入)(?:いた)?し(?!て[くお])|配|貸|持って行きます)|貸し?出しま|支給|配[布付](?:し|予定)|\b(?:provided|supplied)\b/i;

/** Only for some: 必要な人のみ, あれば, if needed. */
export const IF_NEEDED =
  /必要(?:な(?:人|方|場合|お子)|に応じ|であれば)|希望(?:者|する|され|の方)|あれば|ありましたら|(?:人|方|者)(?:のみ|だけ)|任意|\b(?:if|optional)\b/i;

/** A sentence that reports, or thanks. 決まりました and 変更になりました announce what is to come. */
export const PAST =
  /(?:(?<!決まり|(?:こと|変更|延期|開催|[日)])[にと]なり|決定(?:いた)?し|(?:変更|延期|計画|企画|予定|設定)(?:いた)?し|近づいて(?:き|まいり))ました|でした|たところです|ましたね|でしたね|かった(?:です)?)[ね。!♪ ]*$|\b(?:was|were|enjoyed|thank you for (?:join|com|attend))\b/i;

/** An event that will not take place. 雨天中止 is only a condition. */
export const CANCELLED =
  /(?<!(?:雨天|荒天|雨|場合|とき|時|際)[はの、]{0,2}(?:場合は?)?)(?:中止|取りやめ|見送り|見合わせ)(?!の場合|する場合|になる場合|することが|の際)|(?:行い|実施(?:いた)?し|開催(?:いた)?し)ません|(?<!if [^.]{0,40})\b(?:cancell?ed|called off)\b/i;

/** A day kept free in case of bad weather. */
export const RAIN =
  /雨天(?!決行|中止|でも)|荒天(?!中止)|悪天候|[雨雪](?:など|等)?の(?:場合|とき|時|際)|雨が降|雨なら|あめの(?:ばあい|とき)|予備日|順延|\b(?:rain|wet weather) date|\bif it rains|in (?:case|the event) of (?:rain|(?:bad|wet|inclement) weather)|(?:reserve|back-?up) date/i;

/** A date that has changed. */
export const CHANGE =
  /変更|変わ[りっ]|延期|繰り?[上下]げ|延長|延ば|改め|訂正|\b(?:moved|postponed|rescheduled|changed|extended|brought forward)\b/i;

/** After a date, what shows it to be the one that no longer holds. */
export const FORMER_AFTER =
  /^[^、。]{0,12}?(?:予定(?:して(?:い|おり)(?:まし)?た|されてい(?:まし)?た|だった|でした)|として(?:い|おり)(?:まし)?た|(?:お知らせ|お伝え|ご案内|記載)(?:して(?:い|おり)|いたし|し)(?:まし)?た|とあり|ではなく)|^ ?(?:[→⇒➡]|の予定を)/;
export const FORMER_BEFORE =
  /(?:変更前|当初|旧|誤)[^、。]{0,4}$|\b(?:originally|previously|instead of|rather than|not)\b[^,.]{0,20}$/i;

/** After a date, what makes it the date of a paper or a count: 9月4日付, 4月1日現在. */
export const DATELINE_AFTER =
  /^ ?(?:付|づけ|現在|時点|発行|号|配[布付]の|に?配[布付](?:し|済)|生まれ|以[降後]に生|更新|掲載)/;

/** A day like any other. */
export const AS_USUAL =
  /(?:ふつう|普通)に|(?:通常|平常|いつも)(?:どおり|通り|授業|保育|日課|運行|営業)|\bas (?:usual|normal)\b/i;

/** The verbs with which an event is announced. */
export const HAPPENING =
  /行い|行う|行われ|おこない|実施|開催|催し|開き|開かれ|あります|ございます|予定(?:して|です)|始ま|開始|スタート|再開|終了|終わり|行きま|出かけ|をします|いたします|になります|となります|とします|です|決まり|決定|変更|延期|\b(?:will|is|are|begins?|starts?|takes? place|held|ends?|join|invited?|moved|postponed|rescheduled)\b/i;

/** How to reach the school, or what to do when absent: its hours and days are not the family's. */
export const CONTACT =
  /問合せ|電話|\b(?:TEL|FAX)\b|[☎℡]|欠席|遅刻|(?:受付|営業|開館|窓口)時間|平日|\boffice\b|\babsen/i;

/** The end of a sentence, as against a heading or an entry of a list. */
export const SENTENCE_END =
  /(?:[。]|(?:ます|です|ません|ました|でした|ください|ましょう|ませ|願い致|ますね|ですね|ますよ|ますか|ですか)[^ぁ-ん\p{sc=Han}ァ-ヺ\d]{0,4}|[a-z]{2}[.!?]|\d[.!])[)」 ]*$/u;

/** The school hands something out or sends it home, which asks nothing of the family. */
export const GIVING =
  /配[布付]|配り|持ち帰|お渡しします|渡します|お知らせ(?:いた)?します|連絡(?:いた)?します|お伝えします|掲示|公開中|お送りします|お返しします|返金|\b(?:sent home|send home|come home|be sent)\b/i;

/** A question, as in a group chat. */
export const QUESTION = /(?<!いただけ(?:ます|ません)?|ください|願え)(?:ますか|ですか|でしょうか)[?。]?$/;
