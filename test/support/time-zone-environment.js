const { TestEnvironment } = require('jest-environment-node');

/**
 * Adds a global `setTimeZone(name)`. A test's `process.env` is a copy, so assigning `TZ` there has
 * no effect on `Date`. Each test file starts in UTC.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = 'UTC';
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  async teardown() {
    process.env.TZ = 'UTC';
    await super.teardown();
  }
};
