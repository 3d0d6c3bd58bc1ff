const product = require('@catkin/mobile/app.config');

// The same app, with its pictures found from this folder.
module.exports = JSON.parse(JSON.stringify(product).replaceAll('./assets/', '../apps/mobile/assets/'));
