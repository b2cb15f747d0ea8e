// A browser has no UI thread, so there a worklet stays a plain function.
module.exports = {
  presets: [['babel-preset-expo', { web: { worklets: false, reanimated: false } }]],
};
