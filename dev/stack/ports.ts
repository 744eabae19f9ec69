export const LOOPBACK = "127.0.0.1";

const BASE_PORT = 19000;
const OFFSET_STEP = 100;
const MAX_OFFSET = 2000;

/** Each purpose has sixteen ports of its own, so all of them can run at once. */
const PURPOSE_STEPS = { dev: 0, test: 16, syncTest: 32, screenshots: 48, measure: 64, s3: 80 };

export type Purpose = keyof typeof PURPOSE_STEPS;

export function firstPortFor(purpose: Purpose): number {
  return BASE_PORT + checkoutOffset() + PURPOSE_STEPS[purpose];
}

function checkoutOffset(): number {
  const offset = Number(process.env.TOOLHAND_PORT_OFFSET ?? 0);
  if (offset >= 0 && offset <= MAX_OFFSET && offset % OFFSET_STEP === 0) return offset;
  throw new Error(`TOOLHAND_PORT_OFFSET must be a multiple of ${OFFSET_STEP} up to ${MAX_OFFSET}.`);
}
