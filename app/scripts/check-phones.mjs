// All that can be checked of the phone app without Apple's and Google's SDKs: the native projects are generated
// and ask for nothing more than they should, and both Hermes bundles build.
import assert from 'node:assert/strict';
import { cp, mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { APP, expo } from './expo.mjs';

const ANDROID_PERMISSIONS = ['CAMERA', 'INTERNET', 'VIBRATE'];
const IOS_PURPOSES = ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription', 'NSPhotoLibraryUsageDescription'];

const namesIn = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name).sort();

async function checkNativeProjects(folder) {
  // In a copy, since prebuild rewrites package.json and would replace a developer's own ios/ and android/.
  for (const name of ['app.config.ts', 'package.json', 'assets'])
    await cp(join(APP, name), join(folder, name), { recursive: true });
  expo(['prebuild', '--no-install'], { cwd: folder });

  const manifest = await readFile(join(folder, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
  assert.deepEqual(namesIn(manifest, /<uses-permission android:name="[\w.]+\.(\w+)"\/>/g), ANDROID_PERMISSIONS);
  assert.match(manifest, /android\.intent\.action\.SEND_MULTIPLE/);
  const plist = await readFile(join(folder, 'ios/Otayori/Info.plist'), 'utf8');
  assert.deepEqual(namesIn(plist, /<key>(\w+UsageDescription)<\/key>/g), IOS_PURPOSES);
  assert.match(await readFile(join(folder, 'ios/Otayori.xcodeproj/project.pbxproj'), 'utf8'), /sharing-extension/);
}

// The Hermes compiler that React Native ships for Linux runs on x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

await mkdir(join(APP, '.expo'), { recursive: true });
const folder = await mkdtemp(join(APP, '.expo', 'phones-'));
try {
  await checkNativeProjects(folder);
  expo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', join(folder, 'bundles'), ...bytecode]);
} finally {
  await rm(folder, { recursive: true, force: true });
}
