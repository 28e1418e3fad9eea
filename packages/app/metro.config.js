const { getDefaultConfig } = require("expo/metro-config");

// Expo's defaults already bundle the WebView pages (.html) as assets.
module.exports = getDefaultConfig(__dirname);
