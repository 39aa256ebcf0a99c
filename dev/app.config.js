const { expo } = require('../app.json');

module.exports = {
  ...expo,
  icon: '../assets/icon.png',
  platforms: [...expo.platforms, 'web'],
  web: { favicon: '../assets/splash-icon.png' },
  android: { package: expo.android.package },
  plugins: [['expo-router', { sitemap: false }]],
};
