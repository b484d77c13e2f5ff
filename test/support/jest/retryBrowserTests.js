// Chromium runs animations and audio in real time, so a busy machine can shift a measurement.
// A test that fails three times fails the run, and every failed attempt is printed.
jest.retryTimes(2, {logErrorsBeforeRetry: true});
