import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { type SpawnedServer, spawnServer } from '../../../server/test/spawn-server';
import { textFile } from '../../src/data/captures/intake';
import { createEngine, type Engine } from '../../src/data/engine';
import type { PickedFile } from '../../src/data/ports';
import { devicePlatform } from '../../src/platform/device';
import { TestDevice } from '../engine/test-device';
import { factoryReset } from './hardware';

/** The morning on which the fixtures' notices were handed out. */
const NOW = Date.parse('2026-05-07T09:00:00+09:00');

export const fixture = (name: string): string => join(__dirname, '../../../reader/fixtures/notices', name);

export function pdf(name: string): PickedFile {
  const source = new Uint8Array(readFileSync(fixture(name)));
  return { mime: 'application/pdf', bytes: source.length, source };
}

/** The real server with the real reader, and for each test a new phone whose clock agrees with it. */
export function useServer() {
  const realNow = Date.now;
  const engines: Engine[] = [];
  let server: SpawnedServer;
  let ahead = NOW - realNow();

  beforeAll(async () => {
    const OTAYORI_OCR = process.env.OTAYORI_OCR ?? (process.env.OTAYORI_MODELS ? 'ppocr' : 'tesseract');
    const env = { OTAYORI_OCR, OTAYORI_RATE_LIMITS: 'off' };
    server = await spawnServer({ realReader: true, env, now: new Date(NOW).toISOString() });
  });
  beforeEach(async () => {
    ahead = (await server.now()) - realNow();
    Date.now = () => realNow() + ahead;
    factoryReset();
  });
  afterEach(() => {
    for (const engine of engines.splice(0)) engine.stop();
  });
  afterAll(() => server.stop());

  return {
    url: () => server.url,
    async moveClock(ms: number): Promise<void> {
      await server.moveClock(ms);
      ahead += ms;
    },
    /** Does on this phone, before its screens open, what a test only needs to have happened. */
    async earlier<Result>(work: (engine: Engine) => Promise<Result>): Promise<Result> {
      const engine = createEngine(devicePlatform());
      await engine.start();
      await engine.session.setAddress(server.url);
      await engine.session.signIn();
      return work(engine).finally(engine.stop);
    },
    /** Somebody else, signed in on a device of their own. */
    async someone(): Promise<Engine> {
      const engine = await new TestDevice(server.url).open();
      engines.push(engine);
      await engine.session.signIn();
      return engine;
    },
  };
}

export async function foundFamily(engine: Engine): Promise<string> {
  await engine.session.createFamily({ name: 'Tanaka-ke', displayName: 'Mother' });
  await engine.refresh();
  return engine.replica.store.getState().position?.family?.inviteCode ?? '';
}

/** Has a file or a pasted text read, and confirms it. */
export async function addNotice(engine: Engine, source: PickedFile | string): Promise<string> {
  const isText = typeof source === 'string';
  const id = await engine.captures.add({
    sourceType: isText ? 'text' : 'pdf',
    files: [isText ? textFile(source) : source],
  });
  await waitFor(() => expect(engine.replica.rows.get('notices', id)?.status).toBe('ready'));
  engine.edits.confirmNotice(id);
  await engine.refresh();
  return id;
}

/** Not through `renderRouter`, which turns fake timers on: the server is real. */
export function openApp(): void {
  render(<ExpoRoot context={getMockContext(join(__dirname, '../../src/app'))} location="/" />);
}

/** The last match is the one on the topmost screen or sheet. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const target = (await screen.findAllByRole(role, { name, disabled: false })).at(-1);
  if (target) fireEvent.press(target);
}

export async function type(label: string, text: string): Promise<void> {
  const field = (await screen.findAllByLabelText(label))
    .filter((element) => String(element.type) === 'TextInput')
    .at(-1);
  if (!field) throw new Error(`There is no field "${label}"`);
  fireEvent.changeText(field, text);
}

export const reviewAppears = (): Promise<unknown> => screen.findAllByTestId('review-item');
