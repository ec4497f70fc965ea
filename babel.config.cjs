// Only Jest reads this file; each Expo project uses the preset by default.
module.exports = {
  presets: ['babel-preset-expo'],
  // Metro compiles `import()` itself, and Jest's CommonJS loader cannot run it.
  plugins: ['dynamic-import-node'],
};
