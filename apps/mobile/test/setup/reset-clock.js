const START_TIME = new Date('2030-01-16T12:00:00.000Z');

// Fixtures and the app read one clock, which depends on neither the real time nor an earlier test.
beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
});
