module.exports = {
  presets: ["module:@react-native/babel-preset"],
  env: {
    // Rewrites Paper imports so that release bundles omit unused components.
    production: { plugins: ["react-native-paper/babel"] },
  },
};
