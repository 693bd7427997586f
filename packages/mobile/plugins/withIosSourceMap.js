const { withXcodeProject } = require('expo/config-plugins');

/**
 * Makes an iOS release build write a source map, as an Android one does by default. Hermes then
 * leaves the debug information, about a fifth of the bundle's size, out of the bytecode.
 */
module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (xcodeConfig) => {
    const sourceMapPath = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
    xcodeConfig.modResults.addBuildProperty('SOURCEMAP_FILE', sourceMapPath, 'Release');
    return xcodeConfig;
  });
};
