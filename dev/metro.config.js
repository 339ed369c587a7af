const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Without this, Metro does not see edits under src/.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
