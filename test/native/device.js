const { Platform } = require('react-native');

const isIos = Platform.OS === 'ios';

/** An error as a native module rejects with. */
const codedError = (code, message = code) => Object.assign(new Error(message), { code });

module.exports = { codedError, isIos };
