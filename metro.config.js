const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Inline requires keep the importers and the planner out of start-up. In these modules, they would
// add a require call to every iteration of the GPX parsing and matching loops.
const blockList = {
  [require.resolve('saxes')]: true,
  [require.resolve('./src/services/transfer/gpx/coverage.ts')]: true,
};

config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

module.exports = config;
