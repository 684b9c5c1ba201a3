module.exports = require('@baton/mobile/app.config');
