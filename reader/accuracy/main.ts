import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import type { Reading } from '@otayori/core/wire/reading';
import { extractNotice } from '../src/extraction/extract-notice';
import { openTagger } from '../src/extraction/tagger/tagger';
import { openPageReader } from '../src/open-reader';
import type { CleanPage } from '../src/page';
import type { PageReader } from '../src/page-reader';
import { readerOptionsFrom } from '../src/reader-options';
import { Refusal } from '../src/refusal';
import { textLost } from '../test/text-lost';
import { type Form, filesOf, type LabelledNotice, labelledNoticesIn, printedTextOf } from './labels';
import { REGRESSION_SET, record, recordedPages } from './regression-set';
import { type Score, scoreReading } from './score';
import { explain, summarise } from './summary';

const USAGE = `usage: npm run accuracy -- [FOLDER] [--only TEXT] [--verbose] [--record]

Scores the reader on the labelled notices of FOLDER, or on the regression set.
Where <id>.txt holds a notice's printed text, textLost is the share of it that a search would miss.
  --only     only notices whose name holds TEXT
  --verbose  list what was missed, extra or at the wrong hour
  --record   add FOLDER's notices to the regression set`;
const FORMS: Form[] = ['original', 'photo'];

/** A refused notice counts as one in which nothing was found. */
async function readPages(reader: PageReader, files: string[]): Promise<CleanPage[]> {
  const pagesOf = async (file: string): Promise<CleanPage[]> => {
    const { bytes, pageCount } = await reader.admit(await readFile(file));
    const pages = await Promise.all(Array.from({ length: pageCount }, (_, index) => reader.readPage(bytes, index)));
    return pages.flat();
  };
  const pages = await Promise.all(files.map(pagesOf)).catch((error) =>
    error instanceof Refusal ? [] : Promise.reject(error),
  );
  return pages.flat();
}

const {
  values: options,
  positionals: [folder],
} = parseArgs({
  allowPositionals: true,
  options: {
    only: { type: 'string', default: '' },
    verbose: { type: 'boolean' },
    record: { type: 'boolean' },
    help: { type: 'boolean' },
  },
});
if (options.help) {
  console.log(USAGE);
  process.exit(0);
}

const notices = labelledNoticesIn(folder ?? REGRESSION_SET).filter(({ id }) => id.includes(options.only));
const reader = folder ? await openPageReader(readerOptionsFrom(process.env)) : null;
const tagger = await openTagger();

/** Null where the notice does not come in that form. */
async function readingOf(notice: LabelledNotice, form: Form): Promise<Reading | null> {
  const { capturedOn } = notice.labels;
  if (!folder || !reader) {
    const recorded = recordedPages(notice.id, form);
    return recorded && extractNotice(recorded, capturedOn, tagger);
  }
  const files = filesOf(folder, notice.id, form);
  if (!files.length) return null;
  const pages = await readPages(reader, files);
  const texts = pages.map(({ text }) => text);
  if (options.record) record(notice, form, texts);
  const given = pages.map(({ text, jpeg }) => ({ text, jpeg: async () => jpeg }));
  return reader.noticeReader.read(given, { capturedOn });
}

const figures: Record<string, ReturnType<typeof summarise>> = {};
for (const form of FORMS) {
  const scores: Score[] = [];
  const texts: Parameters<typeof textLost>[0] = [];
  for (const notice of notices) {
    const reading = await readingOf(notice, form);
    if (!reading) continue;
    const score = scoreReading(notice.labels, reading);
    const printed = folder && printedTextOf(folder, notice.id);
    if (printed) texts.push({ printed, read: reading.fullText });
    if (options.verbose) for (const line of explain(score)) console.log(`${notice.id} (${form})  ${line}`);
    scores.push(score);
  }
  const lost = texts.length > 0 && { textLost: Number(textLost(texts).toFixed(3)) };
  if (scores.length) figures[form] = { ...summarise(scores), ...lost };
}
await reader?.close();
const names = Object.keys(Object.values(figures)[0] ?? {});
console.table(
  Object.fromEntries(
    names.map((name) => [name, Object.fromEntries(Object.entries(figures).map(([form, each]) => [form, each[name]]))]),
  ),
);
