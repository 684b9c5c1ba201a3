module.exports = require('@baton/mobile/babel.config');
