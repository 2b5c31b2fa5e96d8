const { getConfig } = require('expo/config');
const path = require('node:path');

const { exp } = getConfig(path.join(__dirname, '../app'), { isPublicConfig: true });

module.exports = { ...exp, platforms: [...exp.platforms, 'web'] };
