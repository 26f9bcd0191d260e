module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // For zod, which uses `export * as`.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
