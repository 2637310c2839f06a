import type { OcrEngine } from '@otayori/core/wire/reading';
import type { PageReader } from '@otayori/reader/page-reader';
import type { Services } from '../services';

const [ASKED, ANSWERED] = ['which engine', 'engine'];
/** A worker's engine changes when the better one arrives. */
const ASK_EVERY_MS = 60_000;

/** An API-only process reads nothing itself, so the reader that it gets here names the engine that the workers use. */
export function withWorkersEngine({
  settings,
  pageReader,
  db,
  signals,
  log,
  stopping,
}: Pick<Services, 'settings' | 'pageReader' | 'db' | 'signals' | 'log' | 'stopping'>): PageReader {
  const send = (topic: string, engine?: OcrEngine): void =>
    void signals.send(db, topic, engine).catch((err) => log.warn({ err }, 'a signal was not sent'));
  if (settings.role !== 'api') {
    signals.listen(ASKED, () => send(ANSWERED, pageReader.engine()));
    send(ANSWERED, pageReader.engine());
    return pageReader;
  }
  let engine = pageReader.engine();
  signals.listen<OcrEngine>(ANSWERED, (answer) => (engine = answer ?? engine));
  const asking = setInterval(send, ASK_EVERY_MS, ASKED).unref();
  stopping.addEventListener('abort', () => clearInterval(asking));
  send(ASKED);
  return { ...pageReader, engine: () => engine };
}
