// The text form of RFC 5545. ical-generator calls crypto.randomUUID, which Hermes and pages on plain HTTP lack.

const LINE_OCTETS = 75;

export function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|[\n\u0085\u2028\u2029]/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');
}

function octetsOf(character: string): number {
  const code = character.codePointAt(0) ?? 0;
  return 1 + Number(code > 0x7f) + Number(code > 0x7ff) + Number(code > 0xffff);
}

/** Most lines are ids and dates, which need no counting. */
const SHORT_ASCII = /^[ -~]{0,75}$/;

function foldLine(line: string): string {
  if (SHORT_ASCII.test(line)) return `${line}\r\n`;
  let folded = '';
  let octets = 0;
  for (const character of line) {
    octets += octetsOf(character);
    if (octets > LINE_OCTETS) {
      folded += '\r\n ';
      octets = 1 + octetsOf(character);
    }
    folded += character;
  }
  return `${folded}\r\n`;
}

export const contentLines = (lines: string[]): string => lines.map(foldLine).join('');

export const dateValue = (date: string): string => date.replaceAll('-', '');

export const instantValue = (instant: number): string => new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');
