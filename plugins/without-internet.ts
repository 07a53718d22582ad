import { join } from 'node:path';

import { withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';

const manifest = {
  $: {
    'xmlns:android': 'http://schemas.android.com/apk/res/android',
    'xmlns:tools': 'http://schemas.android.com/tools',
  },
  'uses-permission': { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
};

/** Android then refuses every connection of a release build. A development build has to reach Metro. */
const withoutInternet: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const path = join(project.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await XML.writeXMLAsync({ path, xml: { manifest } });
      return project;
    },
  ]);

export default withoutInternet;
