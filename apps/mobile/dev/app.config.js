const appJson = require('../app.json');

// Asset paths in app.json are relative to the parent directory.
const { expo } = JSON.parse(JSON.stringify(appJson).replaceAll('"./assets/', '"../assets/'));

module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single' },
  experiments: { ...expo.experiments, typedRoutes: false },
};
