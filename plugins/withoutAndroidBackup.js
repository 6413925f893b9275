const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidXml = require('./withAndroidXml');

// Android walks each domain separately, so excluding `root` alone is not enough.
const DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];
const EXCLUDE_ALL = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

function withRules(config, { attribute, resource, xml }) {
  config = withAndroidXml(config, { file: `main/res/xml/${resource}.xml`, xml });
  return withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$[attribute] = `@xml/${resource}`;
    return mod;
  });
}

/** `allowBackup: false` stops cloud backup, but from Android 12 only these rules stop device transfer. */
module.exports = function withoutAndroidBackup(config) {
  config = withRules(config, {
    attribute: 'android:dataExtractionRules',
    resource: 'data_extraction_rules',
    xml: { 'data-extraction-rules': { 'cloud-backup': EXCLUDE_ALL, 'device-transfer': EXCLUDE_ALL } },
  });
  // The same for Android 11 and older.
  return withRules(config, {
    attribute: 'android:fullBackupContent',
    resource: 'full_backup_content',
    xml: { 'full-backup-content': EXCLUDE_ALL },
  });
};
