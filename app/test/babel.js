const {createTransformer} = require('babel-jest');

// Metro loads `import()` from the bundle. In Jest it has to become a `require`.
const babel = createTransformer({plugins: ['@babel/plugin-transform-dynamic-import']});

module.exports = {
  canInstrument: true,
  process: babel.process,
  // A file compiles alike for both platforms, so Jest's own settings stay out of the key.
  getCacheKey: (text, path, options) =>
    babel.getCacheKey(text, path, {...options, configString: ''}),
};
