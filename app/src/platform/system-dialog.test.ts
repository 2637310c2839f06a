import { expect, test, vi } from 'vitest';
import { systemDialog, watchSystemDialogs } from './system-dialog';

vi.mock('react-native', async () => {
  const events = new (await import('node:events')).EventEmitter();
  const addListener = (name: string, listener: () => void) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  };
  return { DeviceEventEmitter: { emit: events.emit.bind(events), addListener } };
});

test('sheets step aside while a system dialog is open, and come back however it ends', async () => {
  const told: boolean[] = [];
  const stop = watchSystemDialogs((open) => told.push(open));
  expect(await systemDialog(async () => [...told])).toEqual([true]);
  await expect(systemDialog(() => Promise.reject(new Error('No printer')))).rejects.toThrow('No printer');
  stop();
  expect(told).toEqual([true, false, true, false]);
});
