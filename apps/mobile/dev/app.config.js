const appJson = require('../app.json');

// Asset paths in app.json are relative to the parent directory.
const { expo } = JSON.parse(JSON.stringify(appJson).replaceAll('"./assets/', '"../assets/'));

// Identifiers of its own let a development build sit beside the store app, with separate data.
module.exports = {
  ...expo,
  name: `${expo.name} Dev`,
  scheme: `${expo.scheme}-dev`,
  ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { ...expo.android, package: `${expo.android.package}.dev` },
  // The release turns off the generated scheme, which the QR code of `expo start` uses.
  plugins: expo.plugins.map((plugin) => (plugin[0] === 'expo-dev-client' ? plugin[0] : plugin)),
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single', favicon: '../assets/favicon.png' },
  experiments: { ...expo.experiments, typedRoutes: false },
};
