const { getDefaultConfig } = require('expo/metro-config');

// Xcode and Gradle bundle with this command. Without an address that it may reach, the app they
// build would only ever say "Offline".
const isPhoneRelease =
  process.argv.includes('export:embed') && process.env.NODE_ENV === 'production';
if (isPhoneRelease && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://'))
  throw new Error('Set EXPO_PUBLIC_API_URL to an https:// address in packages/mobile/.env.');

const config = getDefaultConfig(__dirname);

// DOM components leave absolute paths in Metro's machine-wide cache, which break a second clone.
config.cacheVersion = __dirname;

module.exports = config;
