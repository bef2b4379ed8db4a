import { calculateLevel } from './levels';

test.each([
  [0, 0, 10],
  [10, 1, 40],
  [39, 1, 40],
  [40, 2, 90],
  [425, 6, 490],
])('%d XP is level %d, and the next level needs %d', (xp, level, nextLevelXp) => {
  expect(calculateLevel(xp)).toMatchObject({ level, nextLevelXp });
});

test('the fraction measures the way through the current level', () => {
  expect(calculateLevel(425).fraction).toBe(0.5);
});
