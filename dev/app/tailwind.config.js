module.exports = require('@baton/mobile/tailwind.config');
