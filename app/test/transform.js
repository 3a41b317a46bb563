const {createTransformer} = require('babel-jest');
const esbuild = require('esbuild');
const {createHash} = require('node:crypto');
const {readFileSync} = require('node:fs');
const {extname} = require('node:path');
const cacheEntry = require('../scripts/native/cacheEntry');

const RECIPE = esbuild.version + readFileSync(__filename, 'utf8');
const LIBRARY = /[\\/]node_modules[\\/]/;
// Flow, worklets, native view specs, hoisted mocks, and a name that clashes with Jest's wrapper.
const NEEDS_BABEL =
  /@flow|['"]worklet['"]|useAnimated[A-Z]|useDerivedValue|codegenNativeComponent|jest\s*\.mock|let module\b/;
const LOADERS = {'.js': 'jsx', '.ts': 'ts', '.tsx': 'tsx'};

// Metro loads `import()` from the bundle. In Jest it has to become a `require`.
const babel = createTransformer({plugins: ['@babel/plugin-transform-dynamic-import']});

/** The app's own code always compiles as it does for a phone. Most libraries' can go far quicker. */
const isPlain = (text, path) => LIBRARY.test(path) && !NEEDS_BABEL.test(text);

const compilePlain = (text, path) => ({
  code: esbuild.transformSync(text, {
    sourcefile: path,
    loader: LOADERS[extname(path)],
    format: 'cjs',
    jsx: 'automatic',
    supported: {'dynamic-import': false},
    tsconfigRaw: {compilerOptions: {useDefineForClassFields: false}},
  }).code,
});

function getCacheKey(text, path, options) {
  // A file compiles alike for both platforms, so Jest's own settings stay out of the key.
  const source = isPlain(text, path)
    ? RECIPE + text
    : babel.getCacheKey(text, path, {...options, configString: ''});
  return createHash('sha1').update(path).update(source).digest('hex');
}

function compile(text, path, options) {
  if (isPlain(text, path)) return compilePlain(text, path);
  const {code, map} = babel.process(text, path, options);
  return {code, map};
}

module.exports = {
  getCacheKey,
  process(...file) {
    const entry = cacheEntry(getCacheKey(...file));
    return entry.read() ?? entry.write(compile(...file));
  },
};
