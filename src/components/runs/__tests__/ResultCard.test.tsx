import { render, screen } from '@testing-library/react-native';
import { aRun } from '../../../../test/builders/records';
import { CLASSIC } from '../../../race/formatDraft';
import { DAY_MS } from '../../../utils/time';
import ResultCard from '../ResultCard';

const firstBellAt = Date.parse('2027-01-09T08:00');
const run = aRun({
  formatSnapshot: CLASSIC,
  firstBellAt,
  endedAt: firstBellAt + DAY_MS,
  yardsCompleted: 24,
  totalDistanceM: 24 * 6706,
});

test.each(['24', '100.0 mi', '24:00:00', 'Classic', '9 Jan 2027', 'Loneyard'])(
  'the card of 24 classic yards shows "%s"',
  (text) => {
    render(<ResultCard run={run} unit="mi" />);

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);
