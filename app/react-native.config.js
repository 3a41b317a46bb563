module.exports = {
  project: {
    android: {packageName: 'com.studentcarpool.app'},
    ios: {automaticPodsInstallation: true},
  },
};
