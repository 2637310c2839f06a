const { availableParallelism } = require('node:os');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Each worker holds its own Babel, about 300 MB, and the first build runs on a family's own small server.
config.maxWorkers = Math.min(2, availableParallelism());

module.exports = config;
