import { foldText } from '../search/fold';

const SHORTEST_NAME = 3;

/** さくら小学校 and 緑市立さくら小学校PTA are one place. */
export function sameIssuer(a: string | null, b: string | null): boolean {
  const [short = '', long = ''] = [foldText(a ?? ''), foldText(b ?? '')].sort((x, y) => x.length - y.length);
  return short.length >= SHORTEST_NAME ? long.includes(short) : short !== '' && short === long;
}
