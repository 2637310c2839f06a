import type { PageText, TextLine } from '../page';
import type { Block, Paragraph } from './blocks';
import { bottomOf, holdsCentre } from './geometry';
import type { Figure } from './lattice';
import { plain } from './marks';
import { type Piece, textOf } from './pieces';

/** 既読 2, 19:02, 午後 7:02. */
const TIME_STAMP = /^(?:既読 ?\d*)? ?(?:(?:午[前後])? ?\d{1,2}[:.]\d\d(?: ?[AP]M)?)?$/;
/** As a share of the screen's width. */
const STATUS_BAR_HEIGHT = 0.13;
const STATUS_BAR = /^(?:\d{1,2}:\d\d|[45]G|LTE|Wi-?Fi|\d{1,3} ?%|[^\p{L}\p{N}]|\s)+$/u;
/** - 2 -, 1/3, (裏面に続きます). */
const PAGE_FOOT =
  /^(?:[-−―ー–—] ?\d{1,2} ?[-−―ー–—]|\d{1,2}|Page \d+(?: of \d+)?|.?(?:裏面?|うら|次の?ページ|次頁)[にへも](?:続|つづ|あり|ご覧).{0,6})$/;
/** The headings under which a school's site lists its other pages. */
const SITE_LISTS =
  /^.?(?:(?:最近|最新|新着|関連|人気|過去)の?(?:記事|投稿|情報|お知らせ|エントリー?)(?:一覧)?|(?:月別)?アーカイブ|カテゴリー?(?:一覧)?|Recent Posts|Archives?|Categories)$/i;
/** ホーム > お知らせ > 夏休み, « 前の記事, Copyright. */
const SITE_FURNITURE = /^(?:ホーム|トップ(?:ページ)?|HOME|TOP) ?[>›»]|[前次]の記事|^(?:Copyright|©)/i;

/** A phone's screen shows by its shape, its status bar or a chat's read marks. */
export function isScreenshot({ source, width, height, lines }: PageText): boolean {
  if (source === 'pdf' || source === 'text') return false;
  const showsPhone = ({ glyphs, box }: TextLine): boolean =>
    (bottomOf(box) < STATUS_BAR_HEIGHT * width ? /^\d{1,2}:\d\d$|[45]G|LTE|\d%$/ : /^既読/).test(textOf(glyphs));
  return height > 1.7 * width || lines.some(showsPhone);
}

/** Small print that would otherwise be read into the line beside it, as the hour of an event. */
export function asidePieces(pieces: Piece[], figures: Figure[], page: PageText, em: number): Set<Piece> {
  const tables = figures.filter(({ lattice }) => lattice.xs.length > 2 && lattice.ys.length > 3);

  return new Set(
    pieces.filter((piece) => {
      const text = plain(piece.text);
      if (bottomOf(piece.box) < STATUS_BAR_HEIGHT * page.width && STATUS_BAR.test(text)) return true;
      if (!TIME_STAMP.test(text) || tables.some(({ lattice }) => holdsCentre(lattice.box, piece.box))) return false;
      return text.startsWith('既読') || piece.em < 0.85 * em;
    }),
  );
}

export function markAsides(blocks: Block[], pages: PageText[]): Block[] {
  let siteList: Paragraph | undefined;
  return blocks.map((block, index) => {
    if (block.type === 'table') return block;
    const text = plain(block.text);
    // Near the top, such a heading is a menu's entry, and the article is still to come.
    if (SITE_LISTS.test(text) && index > blocks.length / 2) siteList = block;
    const inSiteList = siteList !== undefined && (block.region === siteList.region || block.page > siteList.page);
    const atFoot = blocks[index + 1]?.page !== block.page || block.box.y > 0.9 * (pages[block.page]?.height ?? 0);
    return inSiteList || (SITE_FURNITURE.test(text) && !/20\d\d[./年]/.test(text)) || (atFoot && PAGE_FOOT.test(text))
      ? { ...block, aside: true }
      : block;
  });
}
