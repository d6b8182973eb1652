import { anEvent, aRepeat } from '@mistleaf/almanac/testing/records';
import { screen } from '@testing-library/react-native';

import { version } from '../../../package.json';
import strokesLicence from '../../generated/strokesLicence.json';
import { choose, openTab, tap } from '../../testing/actions';
import { launchApp, restartApp, SEOUL } from '../../testing/launchApp';
import { paletteOf } from '../../theme/palettes';

const dentist = anEvent({ start: '2027-01-04T15:00' });

async function inSettings(options) {
  const phone = await launchApp(options);
  await openTab('Settings');
  return phone;
}

describe('a setting', () => {
  it('for the theme recolours a screen that is already open', async () => {
    await inSettings({ events: [dentist] });
    await tap('Indigo night', 'radio');
    await openTab('Today');
    expect(screen.getByText('Dentist')).toHaveStyle({ color: paletteOf(7).ink });
  });

  it('for the clock rewrites the times of plans', async () => {
    await inSettings({ events: [dentist] });
    await choose('Clock', '12-hour');
    await openTab('Today');
    expect(screen.getByText(/3:00 PM/)).toBeOnTheScreen();
  });

  it('for the region brings its holidays', async () => {
    await inSettings({ now: '2027-02-07T10:00' });
    await choose('Holidays', 'South Korea');
    await openTab('Today');
    expect(screen.getByText(/Seollal/)).toBeOnTheScreen();
  });

  it('for no region takes the holidays away', async () => {
    await inSettings({ now: '2027-02-07T10:00', settings: { region: 'KR' } });
    await choose('Holidays', 'None');
    await openTab('Today');
    expect(screen.queryByText(/Seollal/)).toBeNull();
  });

  it('for the Korean calendar puts the New Year of 2027 a day later', async () => {
    await inSettings({ now: '2027-02-07T10:00' });
    await choose('Lunar calendar', 'Korean');
    await openTab('Today');
    expect(screen.getByText(/Lunar 1\/1\b/)).toBeOnTheScreen();
  });

  it('is still there after a restart', async () => {
    const phone = await inSettings();
    await choose('Week starts on', 'Saturday');
    await choose('Temperature', '°F');
    await restartApp(phone);
    await openTab('Settings');
    expect(screen.getByRole('button', { name: /^Week starts on/ })).toHaveTextContent(/Saturday/);
    expect(screen.getByRole('button', { name: /^Temperature/ })).toHaveTextContent(/°F/);
  });

  it('for the place follows the Place screen', async () => {
    await inSettings({ settings: { location: SEOUL } });
    await tap(/^Place/);
    await tap('Forget this place');
    await tap('Back');
    expect(screen.getByRole('button', { name: /^Place/ })).toHaveTextContent(/Not set/);
  });
});

describe('the phone calendar switch', () => {
  const name = /^Show phone calendar/;

  it('turns on with permission', async () => {
    await inSettings();
    await tap(name, 'switch');
    expect(screen.getByRole('switch', { name })).toBeChecked();
  });

  it('stays off without permission', async () => {
    const phone = await inSettings();
    phone.phoneCalendar.permission = 'denied';
    await tap(name, 'switch');
    expect(screen.getByRole('switch', { name })).not.toBeChecked();
  });

  it('says why it has stayed off', async () => {
    const phone = await inSettings();
    phone.phoneCalendar.permission = 'denied';
    await tap(name, 'switch');
    expect(screen.getByRole('alert')).toHaveTextContent(/may not read it/);
  });
});

describe('exporting events', () => {
  it('shares an .ics file whose dates follow the chosen lunar calendar', async () => {
    const newYear = anEvent({
      start: '2026-02-17',
      dateMode: 'lunar',
      lunarMonth: 1,
      lunarDay: 1,
      repeat: aRepeat({ type: 'lunarYearly' }),
    });
    const phone = await inSettings({ events: [newYear], settings: { lunarCalendar: 'korean' } });
    await tap(/^Export events/);
    const [{ bytes, ...file }] = phone.files.shared;
    expect(file).toEqual({ name: 'Mistleaf-2027-01-04.ics', mimeType: 'text/calendar' });
    expect(new TextDecoder().decode(bytes)).toContain('DTSTART;VALUE=DATE:20270207');
  });

  it('shares no file when there are none', async () => {
    const phone = await inSettings();
    await tap(/^Export events/);
    expect(screen.getByText('There are no events to export yet.')).toBeOnTheScreen();
    expect(phone.files.shared).toEqual([]);
  });

  it('says so when the file cannot be written', async () => {
    const phone = await inSettings({ events: [dentist] });
    phone.files.full = true;
    await tap(/^Export events/);
    expect(screen.getByText(/^The events could not be exported/)).toBeOnTheScreen();
  });
});

describe('About', () => {
  async function inAbout(options) {
    await inSettings(options);
    await tap('About');
  }

  it('gives the version', async () => {
    await inAbout();
    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  });

  it('says what the forecast service is sent', async () => {
    await inAbout();
    expect(screen.getByText(/it sends your place/)).toBeOnTheScreen();
  });

  it('credits the forecast service', async () => {
    await inAbout();
    expect(screen.getByText('Open-Meteo')).toBeOnTheScreen();
  });

  it('says that the place stays on the phone when there is no forecast service', async () => {
    await inAbout({ services: { weather: null } });
    expect(screen.getByText(/your place stays on the phone/)).toBeOnTheScreen();
  });

  it('credits no forecast service when there is none', async () => {
    await inAbout({ services: { weather: null } });
    expect(screen.queryByText('Open-Meteo')).toBeNull();
  });

  it('opens the whole Arphic licence', async () => {
    await inAbout();
    await tap(/^Make Me a Hanzi/);
    expect(screen.getByText(strokesLicence.text)).toBeOnTheScreen();
  });
});
