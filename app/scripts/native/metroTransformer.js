const metro = require('metro-transform-worker');
const cacheEntry = require('./cacheEntry');

let settingsKey;

const asksPlatform = content => content.includes('Platform') && /\.\s*(OS|select)\b/.test(content);

/** The platform decides only an asset's files, and what replaces `Platform.OS` and `.select`. */
async function transform(config, projectRoot, path, content, options) {
  const compile = () => metro.transform(config, projectRoot, path, content, options);
  if (options.type === 'asset' || asksPlatform(content)) return compile();
  settingsKey ??= metro.getCacheKey(config, {projectRoot});
  const entry = cacheEntry(settingsKey, path, content, JSON.stringify({...options, platform: ''}));
  return entry.read() ?? entry.write(await compile());
}

module.exports = {transform, getCacheKey: metro.getCacheKey};
