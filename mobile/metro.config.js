const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Paper would bring a second icon font (590 KB gzipped) that nothing here draws from.
const replacements = { '@expo/vector-icons/MaterialCommunityIcons': '@expo/vector-icons/Ionicons' };
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, replacements[name] ?? name, platform);

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16, disableTypeScriptGeneration: true });
