const { setFlagsFromString } = require('node:v8');

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// Jest kills a worker that takes over 500 ms to exit, and the time grows with the worker's memory.
// By default V8 lets the modules of finished test files accumulate past 1 GB. These flags make it
// collect sooner, and release those modules at the first collection.
setFlagsFromString('--heap-growing-percent=30');
setFlagsFromString('--retain-maps-for-n-gc=0');

/** Not UTC, so that a test fails if the code confuses local time with UTC. */
const DEFAULT_TIME_ZONE = 'America/Chicago';

/** A test sees only a copy of `process.env`, so it sets the real `TZ` through this environment. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = DEFAULT_TIME_ZONE;
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = DEFAULT_TIME_ZONE;
  }
};
