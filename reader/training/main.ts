import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs, promisify } from 'node:util';
import { chromium } from '@playwright/test';
import { draftOf } from '../src/extraction/draft';
import { candidatesOf } from '../src/extraction/tagger/candidates';
import { proposalsOf } from '../src/extraction/tagger/proposals';
import { openNetworks, WEIGHTS } from '../src/extraction/tagger/tagger';
import { Tokens } from '../src/extraction/tagger/tokens';
import { loadPdfium } from '../src/pdf/pdfium';
import { type MarkedNotice, noticeOf, sourcesIn } from './corpus';
import { exampleOf } from './example';
import { type PrintedPage, print } from './print';
import { type Trial, trialsOf } from './trials';

const USAGE = `usage: npm run train -- [--judge-only] [--epochs N] [--out FOLDER]

Trains the reader's tagger on reader/training/corpus. docs/training.md says what it needs.
  --judge-only  keep the networks, and fit only the judge, as after a change to the rules
  --epochs      passes over the corpus
  --out         where the weights go, if not into the reader`;

const HERE = fileURLToPath(new URL('.', import.meta.url));
const CACHE = fileURLToPath(new URL('../../node_modules/.cache/otayori-training', import.meta.url));
/** The networks never see the notices whose id starts with one of these, so the judge learns how they do on new ones. */
const HELD_OUT = '01';
const SEEDS = [0, 1];

const printedFile = ({ id }: MarkedNotice): string => join(CACHE, 'printed', `${id}.json`);
const pagesOf = async (notice: MarkedNotice): Promise<PrintedPage[]> =>
  JSON.parse(await readFile(printedFile(notice), 'utf8'));

async function python(script: string, ...args: string[]): Promise<void> {
  const running = promisify(execFile)(process.env.PYTHON ?? 'python3', ['-B', join(HERE, script), ...args]);
  running.child.stdout?.pipe(process.stdout);
  await running;
}

async function printMissing(notices: MarkedNotice[]): Promise<void> {
  const missing = notices.filter((notice) => !existsSync(printedFile(notice)));
  if (!missing.length) return;
  console.log(`Printing ${missing.length} notices`);
  await mkdir(join(CACHE, 'printed'), { recursive: true });
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM });
  const [tab, pdfium] = await Promise.all([browser.newPage({ javaScriptEnabled: false, offline: true }), loadPdfium()]);
  for (const notice of missing) await writeFile(printedFile(notice), JSON.stringify(await print(notice, tab, pdfium)));
  await browser.close();
}

async function trainNetworks(notices: MarkedNotice[], out: string, epochs: string): Promise<void> {
  const examples = join(CACHE, 'examples');
  await rm(examples, { recursive: true, force: true });
  await mkdir(examples);
  for (const notice of notices)
    await writeFile(join(examples, `${notice.id}.json`), JSON.stringify(exampleOf(notice, await pagesOf(notice))));
  const options = ['--hold-out', HELD_OUT, '--epochs', epochs];
  await Promise.all(SEEDS.map((seed) => python('train.py', examples, out, ...options, '--seed', String(seed))));
}

async function fitJudge(notices: MarkedNotice[], out: string): Promise<void> {
  const network = await openNetworks(out);
  const trials: Trial[] = [];
  for (const notice of notices.filter(({ id }) => HELD_OUT.includes(id.charAt(0)))) {
    const pages = (await pagesOf(notice)).map(({ text }) => text);
    const draft = draftOf(pages, notice.capturedOn);
    const { proposals } = await proposalsOf(draft, new Tokens(draft), network);
    trials.push(...trialsOf(candidatesOf(proposals), notice.marks));
  }
  await writeFile(join(CACHE, 'trials.json'), JSON.stringify(trials));
  await python('judge.py', join(CACHE, 'trials.json'), join(out, 'judge.json'));
}

const { values: options } = parseArgs({
  options: {
    'judge-only': { type: 'boolean' },
    epochs: { type: 'string', default: '12' },
    out: { type: 'string', default: WEIGHTS },
    help: { type: 'boolean' },
  },
});
if (options.help) {
  console.log(USAGE);
  process.exit(0);
}

const files = (await readdir(join(HERE, 'corpus'))).sort();
const notices = files.flatMap((file) => sourcesIn(join(HERE, 'corpus', file))).map(noticeOf);
await printMissing(notices);
if (!options['judge-only']) await trainNetworks(notices, options.out, options.epochs);
await fitJudge(notices, options.out);
