import { calculateLevel } from './levels';

test.each([
  [0, 0, 0, 10],
  [10, 1, 0, 30],
  [39, 1, 29, 30],
  [40, 2, 0, 50],
  [425, 6, 65, 130],
])('%d XP is level %d, with %d of %d XP to the next', (totalXp, level, levelXp, levelGoalXp) => {
  expect(calculateLevel(totalXp)).toEqual({ level, totalXp, levelXp, levelGoalXp });
});
