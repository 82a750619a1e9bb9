import type { Quantity } from './unitFormatter';

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** To the minute: "1:18" "h" with the text "1 h 18 min", or "42" "min". */
export function formatDuration(durationS: number): Quantity {
  const totalMinutes = Math.round(durationS / 60);
  if (totalMinutes < 60) {
    return {
      value: String(totalMinutes),
      unit: 'min',
      text: `${totalMinutes} min`,
    };
  }
  const hours = Math.floor(totalMinutes / 60);
  const minutes = padToTwoDigits(totalMinutes % 60);
  return {
    value: `${hours}:${minutes}`,
    unit: 'h',
    text: `${hours} h ${minutes} min`,
  };
}

/** To the second: "34:12" or "1:04:12". */
export function formatElapsedTime(elapsedS: number): string {
  const totalSeconds = Math.floor(elapsedS);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padToTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padToTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}
