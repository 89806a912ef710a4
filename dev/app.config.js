const releaseConfig = require('../app.config');

// Expo resolves the paths in a config against the project root, which is this directory.
const rebasePath = (_key, value) =>
  typeof value === 'string' ? value.replace(/^\.\//, '../') : value;

module.exports = JSON.parse(JSON.stringify(releaseConfig), rebasePath);
