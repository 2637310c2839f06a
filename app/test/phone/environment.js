const { setMaxListeners } = require('node:events');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** jest-expo replaces `fetch` with one that answers nothing, so Node's own is handed in beside it. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // Every request under way listens to the engine's stop signal.
    setMaxListeners(100);
    this.global.node = { fetch, AbortController, TextDecoder };
  }
};
