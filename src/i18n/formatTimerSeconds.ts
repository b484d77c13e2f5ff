/** Returns a time span as a timer or player shows it, such as "1:05". */
export function formatTimerSeconds(seconds: number): string {
  const wholeSeconds = Math.max(Math.floor(seconds), 0);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
