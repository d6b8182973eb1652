import { screen } from '@testing-library/react-native';

import { comeBackAt, fillIn, pullCorner, tap } from '../../testing/actions';
import { aPhone, launchApp, launchOn, SEOUL } from '../../testing/launchApp';

async function launchInSeoul(weather, now = '2027-10-14T10:00') {
  const phone = await aPhone({ now, settings: { location: SEOUL } });
  phone.weather.today = weather;
  return launchOn(phone);
}

describe('the painting', () => {
  it('takes the season, the weather and the light', async () => {
    await launchInSeoul('rain', '2027-10-14T21:00');
    await pullCorner(0.5);
    expect(screen.getByRole('img', { name: /autumn, rain, night/ })).toBeOnTheScreen();
  });

  it('is clear when no forecast was ever fetched', async () => {
    await launchInSeoul('offline');
    await pullCorner(0.5);
    expect(screen.getByRole('img', { name: /autumn, clear, day/ })).toBeOnTheScreen();
  });
});

describe('the forecast', () => {
  it('is asked for with rounded coordinates', async () => {
    const phone = await launchInSeoul('clear');
    expect(phone.weather.calls).toEqual([[37.6, 127]]);
  });

  it('comes from the cache for three hours', async () => {
    const phone = await launchInSeoul('clear');
    await comeBackAt(phone, '2027-10-14T12:59');
    expect(phone.weather.calls).toHaveLength(1);
  });

  it('is fetched again after three hours', async () => {
    const phone = await launchInSeoul('clear');
    await comeBackAt(phone, '2027-10-14T13:01');
    expect(screen.getByText('Updated 13:01')).toBeOnTheScreen();
  });

  it('is never shown under the name of another city', async () => {
    const phone = await launchInSeoul('rain');
    phone.weather.today = 'offline';
    await tap(/Seoul, Rain/);
    await fillIn('City', 'sao paulo');
    await tap('São Paulo');
    expect(screen.getByRole('button', { name: /São Paulo/ })).toHaveTextContent(/No forecast/);
  });

  it('is not made up in a build with no forecast address', async () => {
    await launchApp({ settings: { location: SEOUL }, services: { weather: null } });
    expect(screen.getByText('No forecast')).toBeOnTheScreen();
  });
});

describe('the phone’s location', () => {
  it('is not asked for until the user taps for it', async () => {
    const phone = await launchApp();
    await tap(/Set a place/);
    expect(phone.locator.asked).toBe(false);
  });

  it('is named after the nearest city', async () => {
    await launchApp();
    await tap(/Set a place/);
    await tap('Use my location');
    expect(screen.getByRole('button', { name: /Near Hangzhou, Clear/ })).toBeOnTheScreen();
  });

  it('gives way to the city list when it is refused', async () => {
    const phone = await launchApp();
    phone.locator.answer = 'denied';
    await tap(/Set a place/);
    await tap('Use my location');
    expect(screen.getByText(/Type a city instead/)).toBeOnTheScreen();
  });
});
