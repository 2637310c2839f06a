import type { Box } from '@otayori/core/wire/reading';
import { areaOf, bottomOf, boxAround, boxBetween, overlapX, overlapY, rightOf } from '../layout/geometry';
import type { Character } from './characters';
import type { Drawings } from './drawings';
import type { View } from './view';

/** What notices are written in. A font with a wrong character map gives mostly other things. */
const EXPECTED = /[ -~\u00a5\u00d7\u2010-\u2bff\u3000-\u30ff\u3200-\u33ff\u4e00-\u9fff\uff00-\uffef\p{Emoji}]/u;
const KANJI = /\p{Script=Han}/u;
const KANA = /[ぁ-ヿ]/;
const WORDY = /[\p{L}\p{N}]/u;
/** In pixels: how near two shapes must be to share one look by OCR. */
const NEAR = 24;
const MOST_PARTS = 8;

/** Drops what the file cannot name, and every character of a font whose text is mostly nonsense. */
export function believable(characters: Character[]): Character[] {
  const fonts = new Map<number, string[]>();
  for (const { font, text } of characters) {
    const texts = fonts.get(font) ?? [];
    texts.push(text);
    fonts.set(font, texts);
  }
  const garbled = new Set([...fonts].filter(([, texts]) => isGarbled(texts)).map(([font]) => font));
  return characters.filter(({ text, font }) => text !== '' && !garbled.has(font));
}

function isGarbled(texts: string[]): boolean {
  const share = (pattern: RegExp): number => texts.filter((text) => pattern.test(text)).length / texts.length;
  if (share(EXPECTED) < 0.6) return true;
  // Subset fonts number their glyphs from "!" upwards, which reads as a soup of signs.
  return texts.length >= 30 && new Set(texts).size >= 20 && share(KANJI) + share(KANA) === 0 && share(WORDY) < 0.6;
}

/** Whether the page is better read from its picture alone. */
export function needsWholeOcr(all: Character[], believed: Character[], { pictures }: Drawings, view: View): boolean {
  // A scanning app prints its name or a page number on the scan.
  const isStampedScan = believed.length < 60 && pictures.some((box) => areaOf(box) > 0.5 * view.width * view.height);
  return believed.length === 0 || isStampedScan || believed.length < 0.7 * all.length;
}

/** Where a page with a good layer may hold more text: in pictures, outlines and typed-in notes, or in a font that was not believed. */
export function partsForOcr(drawings: Drawings, unread: Character[], view: View): Box[] {
  const sheet = boxBetween(0, 0, view.width, view.height);
  const pictures = joinNear(drawings.pictures.map((box) => ({ box, weight: 0 }))).filter(
    ({ box }) => box.width > 0.18 * view.width || box.height > 0.2 * view.height,
  );
  const lettering = joinNear(drawings.outlines.map(({ box, segments }) => ({ box, weight: segments }))).filter(
    ({ box, weight }) => weight >= 120 && (box.width > 2.5 * box.height || areaOf(box) > 0.05 * areaOf(sheet)),
  );
  const words = joinNear(unread.map(({ box }) => ({ box, weight: 1 }))).filter(({ weight }) => weight > 1);
  const parts = joinNear([...pictures, ...lettering, ...words, ...drawings.notes.map((box) => ({ box, weight: 0 }))]);
  return (parts.length > MOST_PARTS ? [boxAround(parts)] : parts.map(({ box }) => box))
    .map((box) =>
      boxBetween(
        Math.floor(Math.min(view.width, Math.max(0, box.x - NEAR / 2))),
        Math.floor(Math.min(view.height, Math.max(0, box.y - NEAR / 2))),
        Math.ceil(Math.max(0, Math.min(view.width, rightOf(box) + NEAR / 2))),
        Math.ceil(Math.max(0, Math.min(view.height, bottomOf(box) + NEAR / 2))),
      ),
    )
    .filter((box) => Math.min(box.width, box.height) > NEAR);
}

interface Patch {
  box: Box;
  weight: number;
}

function joinNear(patches: Patch[]): Patch[] {
  let joined: Patch[] = [];
  for (const patch of patches) {
    const isNear = ({ box }: Patch): boolean => overlapX(box, patch.box) > -NEAR && overlapY(box, patch.box) > -NEAR;
    const group = [patch, ...joined.filter(isNear)];
    joined = joined.filter((other) => !isNear(other));
    joined.push({ box: boxAround(group), weight: group.reduce((sum, { weight }) => sum + weight, 0) });
  }
  return joined.length < patches.length ? joinNear(joined) : joined;
}
