const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The engine's files, and the sample documents.
config.resolver.assetExts.push('bin', 'docx', 'xlsx', 'pptx', 'txt');

module.exports = config;
