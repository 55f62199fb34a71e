module.exports = function configureBabel(api) {
  const isProduction = api.env('production');
  return {
    presets: ['babel-preset-expo'],
    // Leaves the Paper components that the app does not import out of the bundle.
    plugins: isProduction ? ['react-native-paper/babel'] : [],
  };
};
