const path = require('node:path');
const { withDangerousMod, XML } = require('expo/config-plugins');

/** Writes an XML file that Expo has no mod for, at `file` under android/app/src. */
module.exports = function withAndroidXml(config, { file, xml }) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({ path: path.join(mod.modRequest.platformProjectRoot, 'app/src', file), xml });
      return mod;
    },
  ]);
};
