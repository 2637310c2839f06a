import { basename } from 'node:path';
import { phone } from '../hardware';

async function pick() {
  const assets = phone.toPick.splice(0).map((path) => ({ uri: `file://${path}`, name: basename(path) }));
  return assets.length ? { canceled: false, assets } : { canceled: true, assets: null };
}

export { pick as getDocumentAsync, pick as launchImageLibraryAsync };
