import { aRun } from '../../../test/builders/records';
import { personalBest } from '../personalBest';

test('the run with the most yards is the best', () => {
  const runs = [3, 5, 4].map((yardsCompleted) => aRun({ yardsCompleted }));

  expect(personalBest(runs).yardsCompleted).toBe(5);
});

test('a race ended by quitting counts', () => {
  const quit = aRun({ yardsCompleted: 95, state: 'quit', endReason: 'quit' });

  expect(personalBest([aRun(), quit])).toBe(quit);
});

test('a tie stays with the earlier run', () => {
  const earlier = aRun({ firstBellAt: 1000 });

  expect(personalBest([aRun({ firstBellAt: 2000 }), earlier, aRun()])).toBe(earlier);
});

test('a run of no yards is never a best', () => {
  expect(personalBest([aRun({ yardsCompleted: 0 })])).toBeNull();
});
