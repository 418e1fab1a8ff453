module.exports = {
  presets: ['babel-preset-expo'],
  // Jest can't run import(), which the app uses to load its heavy parts late.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
