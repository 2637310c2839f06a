import { expect, test } from 'vitest';
import { serverAddressOf } from './address';

test.each([
  ['otayori.example.org', 'https://otayori.example.org'],
  [' https://otayori.example.org/join?code=ABCD2345 ', 'https://otayori.example.org'],
  ['１９２．１６８．１．２０：８７８７', 'http://192.168.1.20:8787'],
  ['http://kitchen.local:8787/', 'http://kitchen.local:8787'],
  ['192.168.1.20.example.org', 'https://192.168.1.20.example.org'],
])('%s is the server at %s', (typed, address) => {
  expect(serverAddressOf(typed)).toBe(address);
});

test.each([
  ['http://otayori.example.org', 'INSECURE_ADDRESS'],
  ['http://172.32.0.1', 'INSECURE_ADDRESS'],
  ['ftp://kitchen.local', 'SERVER_ADDRESS'],
  ['', 'SERVER_ADDRESS'],
])('"%s" is refused with %s', (typed, code) => {
  expect(() => serverAddressOf(typed)).toThrow(code);
});
