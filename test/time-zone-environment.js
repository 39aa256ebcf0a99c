const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const HOST_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** A test sees only a copy of `process.env`, so it sets the real `TZ` through this environment. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = HOST_TIME_ZONE;
  }
};
