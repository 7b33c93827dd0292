const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** What each folder may import besides itself. */
const MAY_IMPORT = {
  app: ['components'],
  components: ['hooks', 'actions', 'formats', 'rules', 'platform', 'constants'],
  hooks: ['actions', 'storage', 'formats', 'rules', 'platform', 'constants'],
  actions: ['storage', 'rules'],
  storage: ['rules'],
  formats: ['rules'],
  platform: [],
  rules: [],
  constants: [],
};
const FOLDERS = Object.keys(MAY_IMPORT);
const PLAIN = ['actions', 'storage', 'formats', 'rules', 'constants'];

const OFFLINE = 'The app makes no network calls.';
const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'RTCPeerConnection',
];
const NETWORK_MEMBERS = [
  ...NETWORK_GLOBALS,
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'openURL',
];
const NETWORK_PACKAGES =
  '^(expo/fetch|expo-(linking|updates|web-browser|file-system/legacy)|axios|ofetch)';

const sourceRules = (folder) => ({
  files: [`${folder}/**/*.{ts,tsx}`],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'no-restricted-globals': [
      'error',
      ...NETWORK_GLOBALS.map((name) => ({ name, message: OFFLINE })),
    ],
    'no-restricted-properties': [
      'error',
      ...NETWORK_MEMBERS.map((property) => ({ property, message: OFFLINE })),
    ],
    'no-restricted-syntax': [
      'error',
      { selector: 'Literal[value=/^(https?|wss?):/]', message: OFFLINE },
      { selector: 'TemplateElement[value.raw=/^(https?|wss?):/]', message: OFFLINE },
    ],
    'no-restricted-imports': [
      'error',
      {
        paths: [
          { name: '@expo/vector-icons', message: 'Import Ionicons alone, or every font ships.' },
        ],
        patterns: [
          { regex: NETWORK_PACKAGES, message: OFFLINE },
          {
            regex: `^(@|(\\.\\./)*\\.\\.)/(${FOLDERS.filter((other) => other !== folder && !MAY_IMPORT[folder].includes(other)).join('|')})/`,
            message: `${folder}/ may import: ${MAY_IMPORT[folder].join(', ') || 'no other folder'}.`,
          },
          ...(PLAIN.includes(folder)
            ? [
                {
                  regex: '^(react|expo|@expo|@tanstack)',
                  message: `${folder}/ has no React or Expo in it.`,
                },
              ]
            : []),
        ],
      },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ['dist/', '.expo/', 'android/', 'ios/', 'test-results/', 'expo-env.d.ts'] },
  expo,
  ...FOLDERS.map(sourceRules),
  {
    files: ['tests/**', 'scripts/**', 'plugins/**', '*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
