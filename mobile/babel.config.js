module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Paper's plugin bundles only the parts in use. Jest cannot run import() as it is.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : ['react-native-paper/babel'],
});
