import { join } from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RULES = 'data_extraction_rules';
const INTERNAL_DOMAINS = ['root', 'file', 'database', 'sharedpref'];
const DOMAINS = [...INTERNAL_DOMAINS, ...INTERNAL_DOMAINS.map((domain) => `device_${domain}`), 'external'];
const NOTHING = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      await XML.writeXMLAsync({
        path: join(project.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': NOTHING, 'device-transfer': NOTHING } },
      });
      return project;
    },
  ]);

/**
 * From Android 12 on, a transfer to a new phone can ignore `allowBackup`, so it takes rules as well. iOS has
 * no such setting: there `files.prepare` marks the folders at each launch.
 */
const withoutSystemBackup: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (manifest) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$, {
      'android:allowBackup': 'false',
      'android:dataExtractionRules': `@xml/${RULES}`,
    });
    return manifest;
  });

export default withoutSystemBackup;
