const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    let delegate = ReactNativeDelegate()';

// On the folder, so that it covers the write-ahead log and any file set aside. It runs at every
// launch, as file operations can reset the flag.
const SNIPPET = `    var databases = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? databases.setResourceValues(noBackup)

`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ANCHOR)) {
      throw new Error('AppDelegate.swift has changed: the database would be backed up to iCloud.');
    }
    if (!contents.includes(SNIPPET)) {
      mod.modResults.contents = contents.replace(ANCHOR, SNIPPET + ANCHOR);
    }
    return mod;
  });
