const XP_PER_LEVEL_SQUARED = 10;

export interface Level {
  level: number;
  totalXp: number;
  /** The XP earned since `level` was reached. */
  levelXp: number;
  /** The value of `levelXp` at which the next level starts. */
  levelGoalXp: number;
}

export function calculateLevel(totalXp: number): Level {
  const level = Math.floor(Math.sqrt(totalXp / XP_PER_LEVEL_SQUARED));
  const startXp = XP_PER_LEVEL_SQUARED * level ** 2;
  const endXp = XP_PER_LEVEL_SQUARED * (level + 1) ** 2;
  return { level, totalXp, levelXp: totalXp - startXp, levelGoalXp: endXp - startXp };
}
