const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Settings are inlined at transform time, so a change to them must miss Metro's cache.
config.cacheVersion = `${process.env.EXPO_PUBLIC_SUPABASE_URL} ${process.env.EXPO_PUBLIC_SUPABASE_KEY}`;
config.resolver.assetExts.push('woff2');
// A module runs when it is first used, so the start pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
