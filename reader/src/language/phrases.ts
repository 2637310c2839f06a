import { CLOSURE, EVENT_WORD } from './events';
import { blotted, everywhere, pattern, type Stretch, stretchOf, words } from './pattern';
import { THING_WORD } from './things';

/** A compound noun, with the particle or mark that follows it. */
export interface Phrase extends Stretch {
  particle: string;
}

const KNOWN_WORDS = [
  THING_WORD,
  EVENT_WORD,
  CLOSURE,
  /(?<=^|[、 とやはに])(?:のり|かさ|くつ|はし|くし|ふで|ひも|ほん)(?=[とをや、も])|歯みがき|(?:学習|勉強)する(?:もの|物)|だより|おたより|お知らせ|お迎え|はがき|[ぁ-ん]{2,6}(?:組|ぐみ)|子ども|こども|預かり/,
].map(everywhere);
const QUOTED = /「[^「」]{1,40}」|『[^『』]{1,40}』/g;
export const ASIDE = /\([^()]{0,80}\)/g;

/** Stand-ins that keep a text's length: a noun and a bracketed aside. A date or other figure becomes 〓. */
const [NOUN, SKIPPED] = ['名', '〼'];

/**
 * A sentence with its known words, figures and asides blotted out, so that the hiragana left are grammar:
 * the は of はさみ and the と of なわとび are no particles.
 */
export function skeletonOf(text: string, figures: readonly Stretch[]): string {
  const blot = (mark: string) => (found: string) => mark.repeat(found.length);

  const bare = blotted(text, figures).replace(ASIDE, blot(SKIPPED)).replace(QUOTED, blot(NOUN));
  return KNOWN_WORDS.reduce((rest, word) => rest.replace(word, blot(NOUN)), bare);
}

const NOUN_LETTER = '[\\p{sc=Han}ァ-ヺーA-Za-z\\d々ヶ]';
/** The kana inside 引き取り者 and at the end of 手洗い: okurigana, where no verb ending follows. */
const OKURIGANA =
  '(?<=\\p{sc=Han})(?:わせ|(?![のはがをにでとも])[ぁ-ん]{2,4}(?<![のるたてな])(?=会(?![場費員計議館]))|っ(?=[越張])|[きりみびべれめけえちぎげ]|し(?![たてまな])|い(?=[をはがの、])|(?<=[伝払洗使誘願祝合扱違拾])い)(?=[\\p{sc=Han}ァ-ヺをはがのにとやもで、・〼〓 ]|$)';
/** An unknown word in hiragana, which only its を gives away. */
const KANA_OBJECT = '(?<=^|[、 はにのと])(?![にのとも、]|(?<!の)は)[ぁ-んー]{2,8}(?=を|は、|へ|と、)';
/** The hiragana start of どろんこ遊び or ひざ掛け: it follows a particle, and ends as no verb, particle or adverb does. */
const KANA_START = `(?<=^|[、 ・〓〼はにをのでとやがも]|から|より)(?![はにをのでとやがもへ]|${words('および または から まで より ぜひ ただし しっかり ゆっくり たくさん あらかじめ ため いちばん なお また すこし きちんと いつ あれ これ それ ござい いた され させ しま おり あり なり すれ でき')})[ぁ-ん]{2,5}(?<![るたていなのはにをがでともやへらすずくうばだぐむぶつぬおご])`;
/** The hiragana end of プールじまい, which は and a date give away. */
const KANA_END = '(?![にでとのへをがもやかまよ])[ぁ-ん]{1,5}(?<![のにでて])(?=は、?〓)';
const PHRASE = new RegExp(
  `(?:${KANA_START}|[おご](?=\\p{sc=Han}))?(?:${NOUN_LETTER}|${OKURIGANA}){1,40}(?:${KANA_END})?|${KANA_OBJECT}`,
  'gu',
);
const PARTICLE =
  /^〼* ?〓*(?:など|等|ずつ|のみ|だけ|のほか|の他)?(について|として|には|では|から|まで|です|または|又は|および|及び|[はがをにでともへやのか、,・/。]|$)/;

const ENGLISH_GRAMMAR = pattern`^${words(`
  a an the our your their his her its this that these those all any each every some no not we you they it he she i there please kindly
  is are was were be been being will would shall should must can may has have had do does on in at by to for from with of until before after
  during through and or but so as if when which who than later also next last held take takes place begin begins start starts end ends
  return returned submit submitted send sent complete completed sign signed pay paid bring hand collected due moved postponed rescheduled
  itself resume resumes reopen reopens finishes run runs turned turn join invite invited hold host hosting attend going go remember note know let us forget ensure make sure annual
`)}$`;

export function isEnglish(text: string): boolean {
  return (
    /[a-z]/i.test(text) && (text.match(/[a-z]/gi)?.length ?? 0) > 3 * (text.match(/[\p{sc=Han}ぁ-ヺ]/gu)?.length ?? 0)
  );
}

/** In English a phrase is a run of words that are no grammar. */
function englishPhrasesOf(skeleton: string, text: string): Phrase[] {
  const phrases: Phrase[] = [];
  for (const { start, end } of [...skeleton.matchAll(/[a-z\d名][a-z\d名'’&-]*/gi)].map(stretchOf)) {
    if (ENGLISH_GRAMMAR.test(text.slice(start, end)) || /[$£€.]/.test(text.charAt(start - 1))) continue;
    const last = phrases.at(-1);
    const gap = last && text.slice(last.end, start);
    const isTitleCase =
      last && /^[A-Z][^ ,]* (?:and|of|the|&) [A-Z]/.test(text.slice(text.lastIndexOf(' ', last.end - 1) + 1, end));
    if (last && (gap === ' ' || isTitleCase)) last.end = end;
    else {
      if (last && /^,? and (?:pay |return |sign )?(?:the |an? |your )?(?:[$£€¥][\d.,]+ )?$/.test(gap ?? ''))
        last.particle = 'と';
      phrases.push({ start, end, particle: ' ' });
    }
  }
  return phrases;
}

/** The nouns of a skeleton, in order. The particle is `-` where a verb's ending follows, and empty at the end. */
export function phrasesOf(skeleton: string, text: string): Phrase[] {
  if (isEnglish(text)) return englishPhrasesOf(skeleton, text);
  return [...skeleton.matchAll(PHRASE)].map(stretchOf).map(({ start, end }) => ({
    start,
    end,
    particle:
      PARTICLE.exec(skeleton.slice(end, end + 100))?.[1] ??
      (/^〼*[ .…:→⇒=]/.test(skeleton.slice(end, end + 100)) ? ' ' : '-'),
  }));
}

/** Particles that join the members of a list. */
export const LIST_PARTICLE = /^(?:[とやか、,・/]|または|又は|および|及び)$/;
