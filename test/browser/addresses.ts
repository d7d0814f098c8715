const port = Number(process.env.TEST_PORT ?? 4310);

/** The build that users get. It is each test's base address. */
export const PRODUCT = `http://127.0.0.1:${port}`;

/** The dev root, with the stand-in meter and the sample order: `test.use({ baseURL: DEV_ROOT })`. */
export const DEV_ROOT = `http://127.0.0.1:${port + 1}`;
