import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { appConfig } from '../app.config';

/** The app itself, also built for a browser. */
const config: ExpoConfig = {
  ...appConfig('../assets'),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/favicon.png' },
};

// Local notifications do not need the push entitlement of expo-notifications, which a free Apple account cannot sign.
export default withEntitlementsPlist(config, (entitlementsConfig) => {
  delete entitlementsConfig.modResults['aps-environment'];
  return entitlementsConfig;
});
