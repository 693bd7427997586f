// Expo compiles only this file; tsx compiles the TypeScript that it imports.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import createAppConfig from '../packages/mobile/app.config';

/** The app's configuration, with a web build and identifiers that install beside the store app. */
export default function createDevAppConfig(context: ConfigContext): ExpoConfig {
  const appConfig = createAppConfig(context);
  return {
    ...appConfig,
    name: `${appConfig.name} Dev`,
    slug: `${appConfig.slug}-dev`,
    scheme: `${appConfig.scheme}-dev`,
    platforms: ['ios', 'android', 'web'],
    ios: { ...appConfig.ios, bundleIdentifier: `${appConfig.ios?.bundleIdentifier}.dev` },
    android: { ...appConfig.android, package: `${appConfig.android?.package}.dev` },
    web: { output: 'single', favicon: appConfig.icon },
  };
}
