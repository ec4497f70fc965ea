// The development build of apps/mobile loads this project's bundle, so only its identity is needed.
const { name, slug, version, scheme, platforms } = require('@wildland/mobile/app.json').expo;

module.exports = { name, slug, version, scheme, platforms };
