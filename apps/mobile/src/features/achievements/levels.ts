const XP_PER_LEVEL_SQUARED = 10;

export interface Level {
  level: number;
  xp: number;
  nextLevelXp: number;
  /** The share of the way from this level to the next, from 0 to 1. */
  fraction: number;
}

export function calculateLevel(xp: number): Level {
  const level = Math.floor(Math.sqrt(xp / XP_PER_LEVEL_SQUARED));
  const levelXp = XP_PER_LEVEL_SQUARED * level ** 2;
  const nextLevelXp = XP_PER_LEVEL_SQUARED * (level + 1) ** 2;
  return { level, xp, nextLevelXp, fraction: (xp - levelXp) / (nextLevelXp - levelXp) };
}
