module.exports = {
  // jest-expo's per-platform presets, unlike Metro, have no default Babel preset.
  presets: ['babel-preset-expo'],
  // Bundles only the Paper components that are imported.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
