const firebaseFiles = require('./firebaseFiles');

// A null platform is excluded from autolinking.
const platforms = {
  ...(firebaseFiles.android ? {} : { android: null }),
  ...(firebaseFiles.ios ? {} : { ios: null }),
};
const firebaseDependency = { platforms };

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebaseDependency,
    '@react-native-firebase/crashlytics': firebaseDependency,
  },
};
