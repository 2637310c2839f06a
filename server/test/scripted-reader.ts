import { randomUUID } from 'node:crypto';
import type { ReadItem, Reading } from '@otayori/core/wire/reading';
import type { NoticeReader } from '@otayori/reader/notice-reader';
import { Refusal, type RefusalCode } from '@otayori/reader/refusal';
import { afterAll, beforeAll } from 'vitest';
import { standInNoticeReader, standInPage, standInPageReader } from './stand-in-reader';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server';

export type Script = Partial<Omit<Reading, 'items'>> & { items?: Partial<ReadItem>[] };

/** A file that the scripted reader refuses: at upload, or for `NO_TEXT` at its reading. */
export const badFile = (code: RefusalCode): Buffer => Buffer.from(`refuse ${code}`);

const refusalOf = (file: Uint8Array) =>
  /^refuse (\w+)$/.exec(Buffer.from(file.subarray(0, 50)).toString())?.[1] as RefusalCode | undefined;

export interface ScriptedServer extends TestServer {
  /** A new file, which reads as the script says at the time. Changing the script changes its next reading. */
  paper(script?: Script): Buffer;
}

/** A server for one test file, on which each test says what its papers hold. Only the reader is replaced. */
export function useServer(options: TestServerOptions = {}): ScriptedServer {
  const scripts = new Map<string, Script>();
  const noticeReader: NoticeReader = {
    async read(pages, context) {
      const plain = await standInNoticeReader.read(pages, context);
      const { items, ...script } = scripts.get(plain.fullText.split('\n')[0] ?? '') ?? {};
      const [model] = plain.items as [ReadItem];
      return { ...plain, ...script, items: items?.map((item) => ({ ...model, ...item })) ?? plain.items };
    },
  };
  const pageReader = standInPageReader({
    async admit(bytes) {
      const code = refusalOf(bytes);
      if (code && code !== 'NO_TEXT') throw new Refusal(code, 'The file was refused.');
      return { mime: 'image/jpeg', pageCount: 1, bytes };
    },
    async readPage(file) {
      if (refusalOf(file)) throw new Refusal('NO_TEXT', 'The page has no text.');
      return [standInPage(file)];
    },
  });
  const server = {
    paper(script = {}) {
      const name = randomUUID();
      scripts.set(name, script);
      return Buffer.from(name);
    },
  } as ScriptedServer;
  const env = { OTAYORI_ADS: 'off', OTAYORI_RATE_LIMITS: 'off', ...options.env };
  beforeAll(
    async () => void Object.assign(server, await startTestServer({ pageReader, noticeReader, ...options, env })),
  );
  afterAll(() => server.stop());
  return server;
}
