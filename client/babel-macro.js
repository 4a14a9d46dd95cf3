const { makeConfig } = require('@lingui/conf');

// English stays in each screen's own script, so it needs no catalogue.
module.exports = [
  '@lingui/babel-plugin-lingui-macro',
  { stripMessageField: false, linguiConfig: makeConfig({ locales: ['en'] }) },
];
