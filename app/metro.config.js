const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const workspace = path.dirname(__dirname);
// Rides are never years away, and the full history of time zones is 16 times the size.
const aliases = new Map([
  ['moment-timezone', 'moment-timezone/builds/moment-timezone-with-data-10-year-range'],
]);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Not the whole workspace: Metro serves what it watches, and the demo's database is there.
  watchFolders: [path.join(workspace, 'core'), path.join(workspace, 'node_modules')],
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(context, aliases.get(name) ?? name, platform),
  },
});
