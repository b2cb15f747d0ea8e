const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: {
    // A module runs when it is first used, so Home starts without the editor's code.
    inlineRequires: true,
    // Its getters and its copies of React's exports would take 0.6 MB of a browser's heap.
    experimentalImportSupport: platform !== 'web',
  },
});
config.transformer.babelTransformerPath = require.resolve('./scripts/metroTransformer');

module.exports = config;
