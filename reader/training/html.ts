import type { MarkedNotice } from './corpus';
import { monthTable } from './months';

const FONTS = ['IPAMincho', 'IPAPMincho', 'IPAGothic', 'IPAPGothic'];
const RAW_HTML = /^\s*<\/?(?:table|thead|tbody|tr|td|th|div|ul|ol|li|hr|p|h\d|caption|style)\b/;
const TAGS: Record<string, string> = {
  '#': 'h1',
  '##': 'h2',
  '###': 'h3',
  '>': 'p class=right',
  '^': 'p class=centre',
};

function tableOf(lines: string[]): string {
  const isDivider = (line = ''): boolean => /^[|:\s-]+$/.test(line) && line.includes('-');
  const rows = lines.flatMap((line, at) => {
    const tag = isDivider(lines[at + 1]) ? 'th' : 'td';
    const cells = line.replace(/^\s*\||\|\s*$/g, '').split('|');
    return isDivider(line) ? [] : [`<tr>${cells.map((cell) => `<${tag}>${cell.trim()}</${tag}>`).join('')}</tr>`];
  });
  return `<table>${rows.join('')}</table>`;
}

function lineOf(line: string): string {
  if (RAW_HTML.test(line)) return line;
  if (/^-{3,5}$/.test(line)) return '<hr>';
  if (!line.trim()) return '<div class=gap></div>';
  const fence = /^::: ?(\w*)\s*$/.exec(line)?.[1];
  if (fence !== undefined) return fence ? `<div class=${fence}>${fence === 'page' ? '</div>' : ''}` : '</div>';
  const [, place = '', heading = '', text] = /^(?:([>^]) )?(?:(#{1,3})#* )?(.*)$/.exec(line) ?? [];
  const tag = TAGS[heading || place] ?? 'p';
  return `<${tag}>${text?.replace(/^- /, '・')}</${tag.split(' ')[0]}>`;
}

function bodyOf(source: string): string {
  return source
    .replace(/\*\*(.+?)\*\*/g, '<b>$1</b>')
    .replace(/^:::(grid|days|halves) (\S+)\s*\n(.*?)^:::\s*?$/gms, (_, shape, month, lines) =>
      monthTable(shape, month, lines.split('\n')),
    )
    .replace(/^\|.*(?:\n\|.*)*/gm, (table) => tableOf(table.split('\n')))
    .split('\n')
    .map(lineOf)
    .join('');
}

/** A notice as a page, in type, margins and spacing that its id chooses. */
export function htmlOf({ id, layout, body }: MarkedNotice): string {
  let digit = 0;
  const oneOf = <T>(...choices: T[]): T => choices[Number.parseInt(id.charAt(digit++), 16) % choices.length] as T;
  const font = layout === 'english' ? `${oneOf('serif', 'sans-serif')}, IPAPGothic` : oneOf(...FONTS);
  const paper =
    layout === 'message'
      ? 'size: 390px 1100px; margin: 60px 14px 14px'
      : `size: A4 ${layout === 'vertical' ? 'landscape' : ''}; margin: ${oneOf(12, 16, 20, 24)}mm`;
  const isPlain = layout === 'letter' || layout === 'message' || layout === 'vertical';
  return `<!doctype html><meta charset=utf-8><style>
    @page { ${paper} }
    html { writing-mode: ${layout === 'vertical' ? 'vertical-rl' : 'horizontal-tb'} }
    body { margin: 0; font: ${oneOf(9.5, 10, 10.5, 11.5)}pt/${oneOf(1.4, 1.55, 1.7)} ${font} }
    a { color: inherit; text-decoration: none }
    p { margin: 0; white-space: pre-wrap; text-align: ${layout === 'flyer' ? oneOf('start', 'start', 'center') : 'start'} }
    h1, h2, h3 { margin: 0; margin-block: 0.3em; white-space: pre-wrap }
    h1 { font-size: ${isPlain ? oneOf(1.15, 1.3, 1.5) : oneOf(1.6, 2, 2.6)}em; text-align: ${layout === 'message' || layout === 'vertical' ? 'start' : 'center'} }
    h2 { font-size: ${layout === 'flyer' ? oneOf(1.4, 1.8) : oneOf(1, 1.12, 1.2, 1.3)}em }
    h3 { font-size: ${oneOf(1, 1.1)}em }
    .right { text-align: end } .centre { text-align: center } .gap { block-size: ${oneOf(0.4, 0.7, 1)}em }
    table { border-collapse: collapse; margin-block: 0.4em; min-inline-size: ${oneOf(50, 100)}% }
    td, th { border: 1px solid #333; padding: 1px ${oneOf(5, 8)}px; line-height: 1.35 }
    .bare td, .bare th { border: 0; padding-inline-end: 1.5em; vertical-align: top }
    .grid { table-layout: fixed; inline-size: 100%; font-size: 0.85em } .grid td { vertical-align: top; block-size: 5em }
    .cols { columns: 2; column-gap: 2.5em } .cols table, .box { break-inside: avoid }
    .box { border: 1.5px solid #555; padding: 0.5em 0.8em; margin-block: 0.5em }
    .page { break-after: page }
    .me, .them { max-width: 75%; width: fit-content; margin-block: 0.9em; padding: 0.4em 0.7em } .me { margin-left: auto }
  </style>${bodyOf(body)}`;
}
