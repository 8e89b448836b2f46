// The app is light only, but Expo's DayNight theme gives a dark phone dark pickers and bars.
const { CodeGenerator, withAndroidStyles, withMainApplication } = require("expo/config-plugins");

const DELEGATE = "androidx.appcompat.app.AppCompatDelegate";

const withLightParent = (config) =>
  withAndroidStyles(config, (mod) => {
    const theme = mod.modResults.resources.style.find(({ $ }) => $.name === "AppTheme");
    theme.$.parent = "Theme.AppCompat.Light.NoActionBar";
    return mod;
  });

// React Native colours the navigation bar by the night mode, whatever the theme is.
const withNoNightMode = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: "no-night-mode",
      src: mod.modResults.contents,
      newSrc: `    ${DELEGATE}.setDefaultNightMode(${DELEGATE}.MODE_NIGHT_NO)`,
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: "//",
    }).contents;
    return mod;
  });

module.exports = (config) => withNoNightMode(withLightParent(config));
