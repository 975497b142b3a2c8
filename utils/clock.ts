/** The phone's clock, with its fraction of a second. The app never adjusts it. */
export function getUnixSeconds(): number {
  return Date.now() / 1000;
}
