// AdMob's native SDK stops the app at launch when it has no app id, so it is linked only where one is given.
const unlinkedWithout = (appId) => (appId ? {} : null);

module.exports = {
  dependencies: {
    'react-native-google-mobile-ads': {
      platforms: {
        android: unlinkedWithout(process.env.ADMOB_ANDROID_APP_ID),
        ios: unlinkedWithout(process.env.ADMOB_IOS_APP_ID),
      },
    },
  },
};
