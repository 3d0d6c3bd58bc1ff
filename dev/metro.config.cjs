module.exports = require('@catkin/mobile/metro.shared')(__dirname);
