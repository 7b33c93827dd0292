const fs = require('node:fs');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

// Declared by Expo's template and libraries. The app uses none of them.
const UNUSED = [
  'INTERNET',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];

const removal = (name) =>
  `  <uses-permission android:name="android.permission.${name}" tools:node="remove"/>`;

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
${UNUSED.map(removal).join('\n')}
</manifest>
`;

/**
 * The release manifest outranks the main one and every library's in the merge. Expo's own
 * `blockedPermissions` edits the main manifest, which would cut debug builds off from Metro.
 */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/release');
      fs.mkdirSync(folder, { recursive: true });
      fs.writeFileSync(path.join(folder, 'AndroidManifest.xml'), MANIFEST);
      return mod;
    },
  ]);
