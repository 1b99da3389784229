const WEB_INDEXES = /react-native-(web.dist|(screens|gesture-handler|reanimated).lib.module).index\.js$/;

module.exports = {
  extends: '../babel.config.js',
  overrides: [
    // React Native's index loads each part at first use. These load all of theirs at once, unless told not to.
    {
      test: (file) => WEB_INDEXES.test(file),
      plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
    },
  ],
};
