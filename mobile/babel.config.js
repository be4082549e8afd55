// jest-expo's per-platform presets, unlike Metro, have no default Babel preset.
module.exports = { presets: ['babel-preset-expo'] };
