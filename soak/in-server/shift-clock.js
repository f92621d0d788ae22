// Loaded into each server process, so that the soak can reach deadlines that lie days ahead.
import { readFileSync, watchFile } from 'node:fs';

const file = process.env.SOAK_CLOCK_FILE;
const readShift = () => Number(readFileSync(file, 'utf8'));
const realNow = Date.now;

let shiftMs = readShift();
watchFile(file, { interval: 50, persistent: false }, () => (shiftMs = readShift()));
Date.now = () => realNow() + shiftMs;
