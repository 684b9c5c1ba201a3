const { createMetroConfig } = require('@baton/mobile/create-metro-config');

module.exports = createMetroConfig(__dirname);
