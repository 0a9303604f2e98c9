module.exports = (api) => {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    // Leaves the Paper components that the app does not import out of the release bundle.
    env: { production: { plugins: ["react-native-paper/babel"] } },
  };
};
