/** The production web export that the browser tests run: as `dist`, but pointed at a local feedback server. */
export const TEST_BUILD = { folder: 'dist-test', feedbackPort: 48_787 };
