/** Ends the script with one line and no stack trace. */
export function fail(message: string): never {
  console.error(message);
  process.exit(1);
}
