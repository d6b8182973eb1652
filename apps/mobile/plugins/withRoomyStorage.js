const { withGradleProperties } = require('expo/config-plugins');

const LIMIT = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' };

/** Android's AsyncStorage holds 6 MB unless told otherwise, and a restore holds everything twice. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter(({ key }) => key !== LIMIT.key), LIMIT];
    return mod;
  });
