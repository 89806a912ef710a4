const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

const RULES_RESOURCE = 'data_extraction_rules';

const EXCLUDED_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

// From Android 12, allowBackup="false" no longer stops device-to-device transfer.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDED_DOMAINS}
  </cloud-backup>
  <device-transfer>
${EXCLUDED_DOMAINS}
  </device-transfer>
</data-extraction-rules>
`;

const withManifestAttributes = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:allowBackup'] = 'false';
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE}`;
    // The debug manifest overrides this, so a development build still reaches Metro.
    application.$['android:usesCleartextTraffic'] = 'false';
    const { addMetaDataItemToMainApplication: addMetaData } = AndroidConfig.Manifest;
    addMetaData(application, 'android.webkit.WebView.EnableSafeBrowsing', 'false');
    addMetaData(application, 'android.webkit.WebView.MetricsOptOut', 'true');
    return modConfig;
  });

const withDataExtractionRules = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.mkdir(directory, { recursive: true });
      await fs.writeFile(path.join(directory, `${RULES_RESOURCE}.xml`), DATA_EXTRACTION_RULES);
      return modConfig;
    },
  ]);

/**
 * Disables cloud backup, device-to-device transfer and cleartext traffic on Android, and the
 * requests to Google of the editor's web view, which shows only a bundled page.
 */
module.exports = (config) => withDataExtractionRules(withManifestAttributes(config));
