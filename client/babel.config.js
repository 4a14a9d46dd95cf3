module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      test: (file = '') => !file.includes('node_modules'),
      plugins: [require('./babel-macro')],
    },
  ],
};
