const DIGITS = '〇一二三四五六七八九';
const UNITS: Record<string, number> = { 十: 10, 廿: 20, 百: 100, 千: 1000 };

/** A day, month, hour or minute: 7, 23, 七, 二十三, 二三. Pattern source. */
export const SMALL_NUMBER =
  '(?:\\d{1,2}|[二三四五]?十[一二三四五六七八九]?|廿[一二三四五六七八九]?|[一二三四五六七八九][〇一二三四五六七八九]?)';

/** Reads 23, 1,200, 二十三, 二〇二六, 千五百, 1万2千 and 元 (an era's first year). */
export function numberOf(numeral: string): number {
  if (numeral === '元') return 1;
  let [total, digits] = [0, 0];
  for (const char of numeral.replace(/[, .]/g, '')) {
    const unit = UNITS[char];
    if (char === '万') [total, digits] = [(total + digits || 1) * 10_000, 0];
    else if (unit) [total, digits] = [total + (digits || 1) * unit, 0];
    else digits = digits * 10 + (DIGITS.includes(char) ? DIGITS.indexOf(char) : Number(char));
  }
  return total + digits;
}
