// Written without Intl, because Hermes on iOS lacks compact notation and sign display.

const COMPACT_SUFFIXES = ['', 'K', 'M', 'B', 'T'];
const COMPACT_SIGNIFICANT_DIGITS = 3;

/** Formats 21429 as "21,429". */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats 96,200 as "96.2K" and 999,950 as "1M". */
export function formatCompact(value: number): string {
  const rounded = Number(value.toPrecision(COMPACT_SIGNIFICANT_DIGITS));
  const digitCount = String(Math.trunc(Math.abs(rounded))).length;
  const suffixIndex = Math.min(Math.floor((digitCount - 1) / 3), COMPACT_SUFFIXES.length - 1);
  const scaled = Number((rounded / 1000 ** suffixIndex).toFixed(2));
  return `${scaled}${COMPACT_SUFFIXES[suffixIndex] ?? ''}`;
}

/** Formats 12.44 as "+12.4%". From 1,000% on, the value is compact. */
export function formatChange(changePct: number): string {
  const magnitude = Math.abs(changePct);
  const digits = magnitude < 1000 ? magnitude.toFixed(1) : formatCompact(magnitude);
  if (digits === '0.0') return '0.0%';
  return `${changePct > 0 ? '+' : '-'}${digits}%`;
}

/** Formats 45 as "45 min", 120 as "2 h" and 135 as "2 h 15 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${formatInteger(hours)} h` : `${formatInteger(hours)} h ${minutes} min`;
}

/** Formats (1, "game") as "1 game" and (1019, "game") as "1,019 games". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
