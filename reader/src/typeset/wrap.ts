/** A Latin word or a number with its trailing space, or one other character, with the marks that may not start a line. */
const UNBREAKABLE = /[（「『]?(?:[!-~\u00a1-\u024f’]{1,40}|.)[、。，．）」』！？]? ?/gsu;

/** Breaks one line of text into lines of at most `measure`, in the unit of `widthOf`. */
export function wrap(text: string, measure: number, widthOf: (text: string) => number): string[] {
  const lines: string[] = [];
  let [line, width] = ['', 0];
  for (const [word] of text.matchAll(UNBREAKABLE)) {
    if (line !== '' && width + widthOf(word.trimEnd()) > measure) {
      lines.push(line);
      [line, width] = ['', 0];
    }
    line += word;
    width += widthOf(word);
  }
  return [...lines, line];
}
