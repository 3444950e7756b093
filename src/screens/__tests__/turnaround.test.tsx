import { screen } from '@testing-library/react-native';
import { openCorral } from '../../../test/builders/testApp';

describe('on 1 km out and back, with the app dead from 400 m to 690 m, "Turn around"', () => {
  let app;

  beforeEach(async () => {
    app = await openCorral({ yardDistanceM: 1000, intervalSec: 600, courseType: 'outAndBack' });
    await app.run({ metres: 400, finishingAt: '2:00' });
    app.kill();
    await app.run({ metres: 290, finishingAt: '3:27' });
    await app.launch();
    await app.run({ metres: 30, finishingAt: '3:36' });
  });

  test('is spoken', () => {
    expect(app.spoken()).toContain('Turn around');
  });

  test('is shown', () => {
    expect(screen.getByText('Turn around')).toBeOnTheScreen();
  });

  test('is gone 100 m later', async () => {
    await app.run({ metres: 100, finishingAt: '4:06' });

    expect(screen.queryByText('Turn around')).toBeNull();
  });
});
