import type { Box } from '@otayori/core/wire/reading';
import type { DimensionValue } from 'react-native';
import type { Focus, Size } from '../../platform/zoomable-types';

/** Parts of the page's width. */
const MARGIN = 0.034;
const NARROWEST_CROP = 0.42;
/** Height over width. A column of vertical text widens its crop instead of filling the screen. */
const TALLEST_CROP = 0.6;
const MOST_FOCUS = 2.5;

const clamp = (value: number, least: number, most: number): number => Math.min(Math.max(value, least), most);

/** The part of the page that shows a box with enough around it to be recognised. */
export function cropAround(box: Box, page: Size): Box {
  const margin = page.width * MARGIN;
  const height = Math.min(box.height + 2 * margin, page.height);
  const width = Math.min(Math.max(box.width + margin, page.width * NARROWEST_CROP, height / TALLEST_CROP), page.width);
  return {
    x: clamp(box.x + (box.width - width) / 2, 0, page.width - width),
    y: clamp(box.y + (box.height - height) / 2, 0, page.height - height),
    width,
    height,
  };
}

/** The strips of a crop above and below its box, where the neighbouring lines are cut through. */
export function stripsAround(box: Box, crop: Box): Box[] {
  const air = crop.width / 100;
  const below = box.y + box.height + air;
  return [
    { ...crop, height: box.y - air - crop.y },
    { ...crop, y: below, height: crop.y + crop.height - below },
  ].filter(({ height }) => height > 0);
}

/** The absolute position of a box within a frame, in percent, so that it holds at every size and zoom. */
export function positionIn(frame: Box, box: Box): Record<'left' | 'top' | 'width' | 'height', DimensionValue> {
  return {
    left: `${(100 * (box.x - frame.x)) / frame.width}%`,
    top: `${(100 * (box.y - frame.y)) / frame.height}%`,
    width: `${(100 * box.width) / frame.width}%`,
    height: `${(100 * box.height) / frame.height}%`,
  };
}

export const wholePage = ({ width, height }: Size): Box => ({ x: 0, y: 0, width, height });

export function fittedIn(room: Size, page: Size): Size {
  const scale = Math.min(room.width / page.width, room.height / page.height);
  return { width: Math.floor(page.width * scale), height: Math.floor(page.height * scale) };
}

/** Close enough to read. A line too long for that is shown from its start. */
export function focusOn(box: Box, page: Size, room: Size): Focus {
  const scale = clamp(900 / fittedIn(room, page).width, 1, MOST_FOCUS);
  const seen = (room.width / (fittedIn(room, page).width * scale)) * page.width;
  const x = box.x + Math.min(box.width, seen * 0.9) / 2;
  return { x: x / page.width, y: (box.y + box.height / 2) / page.height, scale };
}
