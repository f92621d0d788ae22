// Loaded into a server process, so that a test can reach deadlines that lie days ahead.
import { readFileSync } from 'node:fs';

const readTime = () => JSON.parse(readFileSync(process.env.SHARED_CLOCK_FILE, 'utf8'));
const hurried = (ms) => Math.ceil(ms / readTime().timerSpeed);
const { setInterval: realInterval, AbortSignal } = globalThis;
const [realNow, realTimeout] = [Date.now, AbortSignal.timeout];

Date.now = () => {
  const { heldAtMs = realNow(), shiftMs } = readTime();
  return heldAtMs + shiftMs;
};
globalThis.setInterval = (tick, ms, ...more) => realInterval(tick, hurried(ms), ...more);
AbortSignal.timeout = (ms) => realTimeout(hurried(ms));
