const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');
const dataFolder = require('../platform/dataFolder.json');

const EXCLUDE_DATA_FOLDER = `    do {
      var dataFolder = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("${dataFolder.name}", isDirectory: true)
      try FileManager.default.createDirectory(at: dataFolder, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try dataFolder.setResourceValues(values)
    } catch {
      NSLog("Could not exclude the data folder from backup: %@", error.localizedDescription)
    }
`;

/** expo-file-system cannot exclude a folder from backup, so each launch does it before any script runs. */
module.exports = function withoutIosBackup(config) {
  return withAppDelegate(config, (mod) => {
    // Throws when the anchor is missing, so a changed template cannot turn backups on unnoticed.
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DATA_FOLDER,
      tag: 'exclude-data-from-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
};
