import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { extractNotice } from '../src/extraction/extract-notice';
import { openPageReader } from '../src/open-reader';
import type { PageText } from '../src/page';
import type { PageReader } from '../src/page-reader';
import { readerOptionsFrom } from '../src/reader-options';
import { Refusal } from '../src/refusal';
import { type Form, filesOf, labelledNoticesIn } from './labels';
import { REGRESSION_SET, record, recordedPages } from './regression-set';
import { type Score, scoreReading } from './score';
import { explain, summarise } from './summary';

const USAGE = `usage: npm run accuracy -- [FOLDER] [--only TEXT] [--verbose] [--record]

Scores the reader on the labelled notices of FOLDER, or on the regression set.
  --only     only notices whose name holds TEXT
  --verbose  list what was missed, extra or at the wrong hour
  --record   add FOLDER's notices to the regression set`;
const FORMS: Form[] = ['original', 'photo'];

/** A refused notice counts as one in which nothing was found. */
async function readPages(reader: PageReader, files: string[]): Promise<PageText[]> {
  const pagesOf = async (file: string): Promise<PageText[]> => {
    const { bytes, pageCount } = await reader.admit(await readFile(file));
    const pages = await Promise.all(Array.from({ length: pageCount }, (_, index) => reader.readPage(bytes, index)));
    return pages.flat().map(({ text }) => text);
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
const figures: Record<string, ReturnType<typeof summarise>> = {};
for (const form of FORMS) {
  const scores: Score[] = [];
  for (const notice of notices) {
    const files = folder ? filesOf(folder, notice.id, form) : [];
    const pages = reader ? files.length > 0 && (await readPages(reader, files)) : recordedPages(notice.id, form);
    if (!pages) continue;
    if (options.record) record(notice, form, pages);
    const score = scoreReading(notice.labels, extractNotice(pages, notice.labels.capturedOn));
    if (options.verbose) for (const line of explain(score)) console.log(`${notice.id} (${form})  ${line}`);
    scores.push(score);
  }
  if (scores.length) figures[form] = summarise(scores);
}
await reader?.close();
const names = Object.keys(Object.values(figures)[0] ?? {});
console.table(
  Object.fromEntries(
    names.map((name) => [name, Object.fromEntries(Object.entries(figures).map(([form, each]) => [form, each[name]]))]),
  ),
);
