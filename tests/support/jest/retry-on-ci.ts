// The emulator can miss a write that lands as a listener starts. The first failure is still printed.
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });
