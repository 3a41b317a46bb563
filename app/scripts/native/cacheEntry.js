const {createHash, randomUUID} = require('node:crypto');
const {existsSync, mkdirSync, readFileSync, renameSync, writeFileSync} = require('node:fs');
const {join} = require('node:path');

const FOLDER = join(__dirname, '../../../node_modules/.cache/compiled');

/** A compiled file's place on disk. Jest's and Metro's own caches are each for one platform. */
module.exports = function cacheEntry(...keyParts) {
  const file = join(FOLDER, createHash('sha1').update(keyParts.join('\0')).digest('hex'));
  return {
    read: () => (existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : undefined),
    write(result) {
      // Other processes may be reading or writing the same entry.
      const draft = `${file}.${randomUUID()}`;
      mkdirSync(FOLDER, {recursive: true});
      writeFileSync(draft, JSON.stringify(result));
      renameSync(draft, file);
      return result;
    },
  };
};
