module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves out the Paper components that no screen uses.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
