/** Splits a geocoder's label, such as "12, High Street, Peel, Isle of Man", into a short name and its area. */
export function splitPointLabel(label: string): { name: string; area: string } {
  const parts = label.split(', ');
  const namePartCount = /^\d+\w?$/.test(parts[0]) ? 2 : 1;
  return {
    name: parts.slice(0, namePartCount).join(' '),
    area: parts.slice(namePartCount).join(', '),
  };
}
