const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

function defineAccentColor(config, value) {
  config.modResults = Colors.assignColorValue(config.modResults, { name: 'colorAccent', value });
  return config;
}

function applyAccentColor(config) {
  config.modResults = Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorAccent',
  });
  return config;
}

/** Sets the colour of Android's alert buttons, date and time pickers and text selection handles. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, (colorsConfig) => defineAccentColor(colorsConfig, light)],
    [withAndroidColorsNight, (colorsConfig) => defineAccentColor(colorsConfig, dark)],
    [withAndroidStyles, applyAccentColor],
  ]);
};
