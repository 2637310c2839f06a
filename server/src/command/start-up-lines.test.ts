import { hostname } from 'node:os';
import { expect, test } from 'vitest';
import { readSettings } from '../settings/settings';
import { lanAddress, startUpLines } from './start-up-lines';

const ipv4 = (address, internal = false) => [{ family: 'IPv4', address, internal }];
const lan = readSettings({ HOST: '0.0.0.0' });

test('the start-up lines give one address, and say how to turn the ad gate off', () => {
  const lines = startUpLines(readSettings({}), 8787, false);

  expect(lines.match(/http\S+/g)).toEqual(['http://127.0.0.1:8787']);
  expect(lines).toContain('OTAYORI_ADS=off');
  expect(startUpLines(readSettings({ OTAYORI_ADS: 'off' }), 8787, false)).toContain('Ad gate: off');
});

test('a phone is given the address on the Wi-Fi as a QR code, not that of a container bridge', () => {
  const interfaces = { lo: ipv4('127.0.0.1', true), docker0: ipv4('172.17.0.1'), wlan0: ipv4('192.168.1.20') };

  const lines = startUpLines({ ...lan, publicUrl: lanAddress(lan, interfaces) }, 8787, true);

  expect(lines.match(/http\S+/g)).toEqual(['http://192.168.1.20:8787']);
  expect(lines).toMatch(/[█▀▄]{7}/);
});

test('a machine that is on no network yet gives its name', () => {
  expect(lanAddress(lan, { lo: ipv4('127.0.0.1', true) })).toBe(`http://${hostname()}:8787`);
});
