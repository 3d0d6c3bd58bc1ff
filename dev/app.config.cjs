const product = require('@catkin/mobile/app.config');

// The same app, with its pictures found from this folder.
const config = JSON.parse(JSON.stringify(product).replaceAll('./assets/', '../apps/mobile/assets/'));

module.exports = { ...config, web: { ...config.web, favicon: config.icon } };
