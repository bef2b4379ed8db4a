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
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single', favicon: '../assets/favicon.png' },
  experiments: { ...expo.experiments, typedRoutes: false },
};
