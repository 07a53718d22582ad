import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const SHA256_BYTES = 32;
const PIN_THAT_NO_KEY_MATCHES = {
  NSIncludesSubdomains: true,
  NSPinnedLeafIdentities: [{ 'SPKI-SHA256-BASE64': Buffer.alloc(SHA256_BYTES).toString('base64') }],
};

/**
 * ML Kit reports its use to Google and has no switch for that, and iOS has no network permission to withhold.
 * App Transport Security does refuse a server whose key is not the pinned one.
 */
const withoutMlKitMetrics: ConfigPlugin = (config) =>
  withInfoPlist(config, (infoPlist) => {
    infoPlist.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      // For Metro, in development builds.
      NSAllowsLocalNetworking: true,
      NSPinnedDomains: { 'googleapis.com': PIN_THAT_NO_KEY_MATCHES, 'google.com': PIN_THAT_NO_KEY_MATCHES },
    };
    return infoPlist;
  });

export default withoutMlKitMetrics;
