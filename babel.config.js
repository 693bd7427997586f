// Read by Jest only: Metro applies the same preset to an Expo project that has no Babel config.
module.exports = { presets: ['babel-preset-expo'] };
