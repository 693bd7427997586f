const { withDangerousMod } = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

/** Adds `icon` (96 by 96 pixels) as the Android drawable `notification_icon`, for Notifee. */
module.exports = function withNotificationIcon(config, { icon }) {
  return withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const { projectRoot, platformProjectRoot } = androidConfig.modRequest;
      const drawableDirectory = path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
      await fs.mkdir(drawableDirectory, { recursive: true });
      await fs.copyFile(
        path.resolve(projectRoot, icon),
        path.join(drawableDirectory, 'notification_icon.png'),
      );
      return androidConfig;
    },
  ]);
};
