const appConfig = require('@mapire/mobile/app.config');

module.exports = { ...appConfig, platforms: [...appConfig.platforms, 'web'], web: { lang: 'es' } };
