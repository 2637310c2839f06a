import type { Box } from '@otayori/core/wire/reading';
import { areaOf, bottomOf, centreX, centreY, rightOf } from '../layout/geometry';
import type { Rule } from '../page';
import { floatOut, intOut, type Pdfium } from './pdfium';
import { apply, boxOut, type Matrix, matrixOut, multiply, type Point, type View } from './view';

const OBJECT = { text: 1, path: 2, image: 3, form: 5 };
const SEGMENT = { line: 0, curve: 1, move: 2 };
const INVISIBLE_TEXT = 3;
const FREE_TEXT_ANNOTATION = 3;
/** In pixels. A filled shape this thin is a line; one lower than `PANEL` is a marker stroke behind words. */
const THIN = 7;
const PANEL = 70;
const SHORTEST_RULE = 14;
/** A shape of more figures than this, all at its rim, is a dotted frame. */
const DOTS = 12;
/** No frame takes more segments, and even a kana drawn as an outline seldom takes fewer. */
const OUTLINE_SEGMENTS = 20;

/** What a page draws besides its characters. */
export interface Drawings {
  rules: Rule[];
  pictures: Box[];
  /** Intricate filled shapes, which may be letters that were converted to outlines. */
  outlines: { box: Box; segments: number }[];
  /** Text that was typed onto the finished page. It is drawn, but is no part of the text layer. */
  notes: Box[];
  /** Text objects that nobody sees: a scanner's own reading, laid invisibly over the picture or under it. */
  hiddenText: Set<number>;
}

export function drawingsOf(pdfium: Pdfium, page: number, view: View): Drawings {
  const { api, out } = pdfium;
  const drawings: Drawings = {
    rules: [],
    pictures: [],
    outlines: [],
    notes: notesOf(pdfium, page, view),
    hiddenText: new Set(),
  };
  const shownText: number[] = [];

  const visit = (object: number, outer: Matrix): void => {
    const type = api.FPDFPageObj_GetType(object);
    if (type === OBJECT.text) {
      const clear = api.FPDFPageObj_GetFillColor(object, out, out + 4, out + 8, out + 12) && intOut(pdfium, 3) === 0;
      if (clear || api.FPDFTextObj_GetTextRenderMode(object) === INVISIBLE_TEXT) drawings.hiddenText.add(object);
      else shownText.push(object);
      return;
    }
    api.FPDFPageObj_GetBounds(object, out, out + 4, out + 8, out + 12);
    const box = boxOut(pdfium, outer);
    api.FPDFPageObj_GetMatrix(object, out);
    const matrix = multiply(matrixOut(pdfium), outer);
    if (type === OBJECT.form) {
      const count = api.FPDFFormObj_CountObjects(object);
      for (let index = 0; index < count; index++) visit(api.FPDFFormObj_GetObject(object, index), matrix);
    } else if (type === OBJECT.path) {
      addPath(pdfium, object, box, matrix, drawings);
    } else if (type === OBJECT.image) {
      if (isThin(box)) drawings.rules.push(...ruleAlong(box));
      else drawings.pictures.push(box);
      if (areaOf(box) < 0.8 * view.width * view.height) return;
      for (const covered of shownText.splice(0)) drawings.hiddenText.add(covered);
    }
  };

  const count = api.FPDFPage_CountObjects(page);
  for (let index = 0; index < count; index++) visit(api.FPDFPage_GetObject(page, index), view.matrix);
  return drawings;
}

function notesOf(pdfium: Pdfium, page: number, view: View): Box[] {
  const { api, out } = pdfium;
  return Array.from({ length: api.FPDFPage_GetAnnotCount(page) }, (_, index) => {
    const annotation = api.FPDFPage_GetAnnot(page, index);
    const isNote =
      api.FPDFAnnot_GetSubtype(annotation) === FREE_TEXT_ANNOTATION && api.FPDFAnnot_GetRect(annotation, out);
    const boxes = isNote ? [boxOut(pdfium, view.matrix)] : [];
    api.FPDFPage_CloseAnnot(annotation);
    return boxes;
  }).flat();
}

const isThin = (box: Box): boolean => Math.min(box.width, box.height) <= THIN;

function ruleAlong(box: Box): Rule[] {
  return box.width > box.height
    ? ruleBetween([box.x, centreY(box)], [rightOf(box), centreY(box)])
    : ruleBetween([centreX(box), box.y], [centreX(box), bottomOf(box)]);
}

function ruleBetween([x1, y1]: Point, [x2, y2]: Point): Rule[] {
  const [across, down] = [Math.abs(x2 - x1), Math.abs(y2 - y1)];
  if (Math.max(across, down) < SHORTEST_RULE || Math.min(across, down) > 3) return [];
  return across > down
    ? [{ x1: Math.min(x1, x2), y1, x2: Math.max(x1, x2), y2: y1 }]
    : [{ x1, y1: Math.min(y1, y2), x2: x1, y2: Math.max(y1, y2) }];
}

function sidesOf(box: Box): Rule[] {
  const corners: Point[] = [
    [box.x, box.y],
    [rightOf(box), box.y],
    [rightOf(box), bottomOf(box)],
    [box.x, bottomOf(box)],
  ];
  return corners.flatMap((corner, index) => ruleBetween(corner, corners[(index + 1) % 4] ?? corner));
}

function addPath(pdfium: Pdfium, path: number, box: Box, matrix: Matrix, drawings: Drawings): void {
  const { api, out } = pdfium;
  api.FPDFPath_GetDrawMode(path, out, out + 4);
  const [filled, stroked] = [intOut(pdfium, 0) !== 0, intOut(pdfium, 1) !== 0];
  if (isThin(box)) {
    if (filled || stroked) drawings.rules.push(...ruleAlong(box));
    return;
  }
  const segments = api.FPDFPath_CountSegments(path);
  const edges: Rule[] = [];
  let [curves, figures, deepest] = [0, 0, 0];
  let last: Point = [0, 0];
  let start = last;
  for (let index = 0; index < segments; index++) {
    const segment = api.FPDFPath_GetPathSegment(path, index);
    api.FPDFPathSegment_GetPoint(segment, out, out + 4);
    const point = apply(matrix, floatOut(pdfium, 0), floatOut(pdfium, 1));
    const type = api.FPDFPathSegment_GetType(segment);
    if (type === SEGMENT.line) edges.push(...ruleBetween(last, point));
    if (type === SEGMENT.curve) curves++;
    if (type === SEGMENT.move) [start, figures] = [point, figures + 1];
    if (api.FPDFPathSegment_GetClose(segment)) edges.push(...ruleBetween(point, start));
    deepest = Math.max(
      deepest,
      Math.min(point[0] - box.x, rightOf(box) - point[0], point[1] - box.y, bottomOf(box) - point[1]),
    );
    last = point;
  }
  if (figures > DOTS && Math.min(box.width, box.height) > PANEL && deepest < SHORTEST_RULE) {
    drawings.rules.push(...sidesOf(box));
    return;
  }
  // A rounded frame or a wave is one or two figures, and far wider than a letter.
  const ornament = figures <= 2 && box.width > 2 * PANEL;
  if (filled && curves > 0 && segments >= OUTLINE_SEGMENTS && !ornament) {
    if (box.height > SHORTEST_RULE) drawings.outlines.push({ box, segments });
    return;
  }
  api.FPDFPageObj_GetFillColor(path, out, out + 4, out + 8, out + 12);
  const tinted = filled && [0, 1, 2].some((channel) => intOut(pdfium, channel) < 250);
  if (!stroked && !(tinted && (figures > 1 || box.height >= PANEL))) return;
  for (const edge of edges) drawings.rules.push(edge);
}
