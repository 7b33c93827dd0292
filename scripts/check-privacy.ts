// Generates the Android and iOS projects in a scratch folder, and checks that a release build
// has no permissions and that the database is kept out of cloud backups.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const scratch = fs.mkdtempSync(path.join(tmpdir(), 'reading-list-prebuild-'));
const read = (file: string) => fs.readFileSync(path.resolve(scratch, file), 'utf8');
const npx = (cwd: string, ...args: string[]) =>
  execFileSync('npx', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

function permissions(manifest: string) {
  const tags = read(manifest).match(/<uses-permission[^>]*>/g) ?? [];
  const name = (tag: string) => /android:name="([^"]+)"/.exec(tag)![1]!;
  const removes = (tag: string) => tag.includes('tools:node="remove"');
  return {
    asked: tags.filter((tag) => !removes(tag)).map(name),
    removed: tags.filter(removes).map(name),
  };
}

function libraryManifests(): string[] {
  const link = (command: string) =>
    JSON.parse(npx('.', 'expo-modules-autolinking', command, '--platform', 'android', '--json'));
  const folders: string[] = [
    ...link('resolve').modules.flatMap((module) => module.projects.map((each) => each.sourceDir)),
    ...Object.values(link('react-native-config').dependencies).map(
      (dependency) => dependency.platforms.android?.sourceDir ?? '',
    ),
  ];
  return folders
    .map((folder) => path.join(folder, 'src/main/AndroidManifest.xml'))
    .filter((file) => fs.existsSync(file));
}

try {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(name, path.join(scratch, name), { recursive: true });
  }
  fs.symlinkSync(path.resolve('node_modules'), path.join(scratch, 'node_modules'));
  npx(scratch, 'expo', 'prebuild', '--no-install');

  const own = (variant: string) => `android/app/src/${variant}/AndroidManifest.xml`;
  const libraries = libraryManifests();
  assert.ok(
    libraries.some((file) => file.includes('expo-file-system')),
    'libraries were found',
  );
  // As Android's manifest merger does it: the build type's manifest outranks all the others.
  const merged = (variant: string) => {
    const all = [own(variant), own('main'), ...libraries].map(permissions);
    const removed = all.slice(0, 2).flatMap((each) => each.removed);
    return all.flatMap((each) => each.asked).filter((name) => !removed.includes(name));
  };
  assert.deepEqual(merged('release'), [], 'a release build asks for no permission');
  assert.ok(merged('debug').includes('android.permission.INTERNET'), 'a debug build reaches Metro');
  assert.match(read(own('main')), /<application[^>]* android:allowBackup="false"/);

  assert.match(
    read('ios/ReadingListPlanner/AppDelegate.swift'),
    /didFinishLaunching[^]*"SQLite"[^]*isExcludedFromBackup = true[^]*setResourceValues[^]*startReactNative/,
  );
  assert.match(
    read('node_modules/expo-sqlite/ios/SQLiteModule.swift'),
    /documentDirectory\?\.appendingPathComponent\("SQLite"\)/,
    'expo-sqlite still keeps databases in the excluded folder',
  );
  console.log(
    `Private by default: checked both projects and ${libraries.length} library manifests.`,
  );
} finally {
  fs.rmSync(scratch, { recursive: true });
}
