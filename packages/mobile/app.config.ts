import type { ConfigContext, ExpoConfig } from 'expo/config';
import path from 'node:path';

const APP_IDENTIFIER = 'com.hoistwise.app';
const BRAND_COLOR = '#1E1B4B';

// A limit, not an allocation: room for 5,000 sessions of 100 KB. A typical one is under 10 KB.
const ASYNC_STORAGE_MEGABYTES = 512;

// Gradle resolves this from android/app, in a project that is `projectRoot`.
function getNotifeeRepositoryPath(projectRoot: string): string {
  const packageDirectory = path.dirname(require.resolve('@notifee/react-native/package.json'));
  return path.relative(
    path.join(projectRoot, 'android/app'),
    path.join(packageDirectory, 'android/libs'),
  );
}

export default function createAppConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // Expo resolves paths from the project that is being built, which may extend this one.
  const resolvePath = (file: string): string =>
    `./${path.relative(projectRoot, path.join(__dirname, file))}`;

  return {
    name: 'Hoistwise',
    slug: 'hoistwise',
    scheme: 'hoistwise',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolvePath('assets/icon.png'),
    ios: {
      bundleIdentifier: APP_IDENTIFIER,
      buildNumber: '1',
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_IDENTIFIER,
      versionCode: 1,
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/adaptive-icon.png'),
        monochromeImage: resolvePath('assets/monochrome-icon.png'),
        backgroundColor: BRAND_COLOR,
      },
      // Requested by the project template or by a library, and not used by the app.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.ACCESS_NOTIFICATION_POLICY',
      ],
    },
    plugins: [
      'expo-router',
      '@react-native-community/datetimepicker',
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-audio',
        {
          microphonePermission:
            'Hoistwise uses the microphone when you dictate a question or a note. The recording is sent to be turned into text.',
          enableBackgroundPlayback: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: resolvePath('assets/splash-icon.png'),
          imageWidth: 200,
          backgroundColor: BRAND_COLOR,
        },
      ],
      [
        'expo-build-properties',
        {
          android: { extraMavenRepos: [getNotifeeRepositoryPath(projectRoot)] },
          ios: { enableSceneSupport: true },
        },
      ],
      [resolvePath('plugins/withAsyncStorageSize.js'), { megabytes: ASYNC_STORAGE_MEGABYTES }],
      resolvePath('plugins/withIosSourceMap.js'),
      [
        resolvePath('plugins/withNotificationIcon.js'),
        { icon: resolvePath('assets/notification-icon.png') },
      ],
    ],
  };
}
