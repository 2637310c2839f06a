import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import type { CalendarDate } from '@otayori/core/dates';
import { LIMITS } from '@otayori/core/limits';
import type { Reading } from '@otayori/core/wire/reading';
import { tooLarge } from '../intake/admit';
import { statusPrinter } from '../models/status';
import { openPageReader, type Reader } from '../open-reader';
import { readerOptionsFrom } from '../reader-options';
import { Refusal } from '../refusal';

const USAGE = `usage: otayori read [--captured-on YYYY-MM-DD] [--each] FILE...

Reads photos, screenshots, PDFs or text as one notice, and prints its title, text and items as JSON.
  --captured-on  the day on which the notice was received, for dates without a year (default: today)
  --each         read every file as a notice of its own, and print one line for each, in order
`;

export interface Terminal {
  env: Record<string, string | undefined>;
  stdout: { write(text: string): unknown };
  stderr: { isTTY?: boolean; write(text: string): unknown };
}

const FILE_ERRORS: Record<string, string> = {
  ENOENT: 'There is no such file.',
  EISDIR: 'This is a folder, not a file.',
  EACCES: 'There is no permission to read this file.',
};

function explain(error: unknown): string {
  const { name, code = '', message } = error as NodeJS.ErrnoException;
  return name === 'TimeoutError'
    ? `Reading took more than ${LIMITS.readingSeconds} seconds.`
    : (FILE_ERRORS[code] ?? message);
}

async function admitFile(reader: Reader, path: string, signal: AbortSignal) {
  const { size } = await stat(path);
  if (size > LIMITS.imageBytes) throw tooLarge(size, /\.pdf$/i.test(path) ? 'application/pdf' : 'image/jpeg');
  return { path, ...(await reader.admit(await readFile(path), { signal })) };
}

async function readNotice(reader: Reader, paths: string[], capturedOn: CalendarDate): Promise<Reading> {
  if (paths.length > LIMITS.photoPages) {
    throw new Refusal(
      'TOO_MANY_PAGES',
      `A notice has at most ${LIMITS.photoPages} files. Add --each to read them one by one.`,
    );
  }
  const signal = AbortSignal.timeout(LIMITS.readingSeconds * 1000);
  const blame = (path: string) => (error: unknown) => Promise.reject(new Error(`${path}: ${explain(error)}`));
  const files = await Promise.all(paths.map((path) => admitFile(reader, path, signal).catch(blame(path))));
  const pages = await Promise.all(
    files.flatMap(({ path, bytes, pageCount }) =>
      Array.from({ length: pageCount }, (_, index) => reader.readPage(bytes, index, { signal }).catch(blame(path))),
    ),
  );
  const noticePages = pages.flat().map(({ text, jpeg }) => ({ text, jpeg: async () => jpeg }));
  return reader.noticeReader.read(noticePages, { capturedOn, signal });
}

function parse(argv: string[]): { notices: string[][]; capturedOn: CalendarDate } | 'help' {
  const { values, positionals } = parseArgs({
    args: argv,
    allowPositionals: true,
    options: { 'captured-on': { type: 'string' }, each: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return 'help';
  if (positionals.length === 0) throw new Error('Name a file to read.');
  const now = new Date();
  const capturedOn =
    values['captured-on'] ?? new Date(now.getTime() - now.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
  if (!/^(19|2[01])\d\d-/.test(capturedOn) || new Date(capturedOn).toJSON()?.slice(0, 10) !== capturedOn) {
    throw new Error(`--captured-on must be a date such as 2026-04-08, not "${capturedOn}".`);
  }
  return { notices: values.each ? positionals.map((path) => [path]) : [positionals], capturedOn };
}

/** Runs `otayori read`, and gives its exit status: 1 if any notice was refused, 2 for a wrong command or setting. */
export async function runRead(argv: string[], { env, stdout, stderr }: Terminal = process): Promise<number> {
  const complain = (error: unknown) => stderr.write(`${explain(error).replace(/\s*\n\s*/g, ' ')}\n`);
  let request: ReturnType<typeof parse>;
  let reader: Reader;
  try {
    request = parse(argv);
    if (request === 'help') {
      stdout.write(USAGE);
      return 0;
    }
    const print = statusPrinter(stderr);
    reader = await openPageReader({
      ...readerOptionsFrom(env),
      lazy: true,
      // The engine is named in each reading; only a fall back on the weaker one is worth a line.
      onStatus: (status) =>
        (status.kind === 'download' || (status.engine === 'tesseract' && !env.OTAYORI_OCR)) && print(status),
    });
  } catch (error) {
    complain(error);
    stderr.write(`${USAGE.split('\n')[0]}\n`);
    return 2;
  }

  const { notices, capturedOn } = request;
  const begin = (paths: string[]) =>
    readNotice(reader, paths, capturedOn).then(
      (reading) => ({ reading }),
      (error) => ({ error }),
    );
  // Enough notices ahead to keep every process busy, and no more in memory.
  const underWay = notices.splice(0, reader.capacity * 2).map(begin);
  let status = 0;
  for (let next = underWay.shift(); next; next = underWay.shift()) {
    const outcome = await next;
    underWay.push(...notices.splice(0, 1).map(begin));
    if ('reading' in outcome) {
      stdout.write(`${JSON.stringify(outcome.reading)}\n`);
    } else {
      complain(outcome.error);
      status = 1;
    }
  }
  await reader.close();
  return status;
}
