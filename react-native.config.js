const { extra } = require('./app.config');

const UNLINKED = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: extra.isFirebaseLinked
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
