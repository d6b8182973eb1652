import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { httpWeatherSource } from './httpWeatherSource';

const DAILY = {
  time: ['2027-01-07', '2027-01-08'],
  weather_code: [61, 0],
  temperature_2m_max: [6, 3],
  temperature_2m_min: [1, -2],
  sunrise: ['2027-01-07T07:47', '2027-01-08T07:46'],
  sunset: ['2027-01-07T17:29', '2027-01-08T17:30'],
};

let server;
let address;

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  address = `http://127.0.0.1:${server.address().port}/v1/forecast`;
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  server.closeAllConnections();
  server.close();
});

/** Asks for Seoul's forecast, and waits until the server has the request. */
async function ask({ query = '', days } = {}) {
  const forecast = httpWeatherSource(address + query).forecast(37.5665, 126.978, days);
  const [request, response] = await once(server, 'request');
  return { forecast, request, response };
}

async function forecastFrom(status, body) {
  const { forecast, response } = await ask();
  response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  return forecast;
}

async function sentQuery(options) {
  const { forecast, request, response } = await ask(options);
  response.end(JSON.stringify({ daily: DAILY }));
  await forecast;
  return Object.fromEntries(new URL(request.url, address).searchParams);
}

describe('the request', () => {
  it('asks for nine days at rounded coordinates, and says nothing more', async () => {
    expect(await sentQuery()).toEqual({
      latitude: '37.6',
      longitude: '127',
      current: 'weather_code',
      daily: 'weather_code,temperature_2m_max,temperature_2m_min,sunrise,sunset',
      timezone: 'auto',
      forecast_days: '9',
    });
  });

  it('asks for as many days as it is told', async () => {
    expect(await sentQuery({ days: 3 })).toMatchObject({ forecast_days: '3' });
  });

  it('keeps a key that the address carries', async () => {
    const query = await sentQuery({ query: '?apikey=abc' });
    expect(query).toMatchObject({ apikey: 'abc', latitude: '37.6' });
  });
});

describe('the reply', () => {
  it('becomes a row for each day', async () => {
    expect(await forecastFrom(200, { daily: DAILY })).toMatchObject([
      { date: '2027-01-07', condition: 'rain', tMin: 1, tMax: 6 },
      { date: '2027-01-08', condition: 'clear', tMin: -2, tMax: 3 },
    ]);
  });

  it('loses only the day that holds a null', async () => {
    const days = await forecastFrom(200, { daily: { ...DAILY, temperature_2m_max: [6, null] } });
    expect(days).toMatchObject([{ date: '2027-01-07' }]);
  });

  it('shows an unknown code as cloudy', async () => {
    const days = await forecastFrom(200, { daily: { ...DAILY, weather_code: [5, 0] } });
    expect(days).toMatchObject([{ condition: 'cloudy' }, { condition: 'clear' }]);
  });

  it.each([400, 429])('is refused with its status when that is %i', async (status) => {
    await expect(forecastFrom(status, { error: true, reason: 'No.' })).rejects.toThrow(`${status}`);
  });

  it('is refused when it is not JSON', async () => {
    await expect(forecastFrom(200, '<h1>Hotel Wi-Fi</h1>')).rejects.toThrow('JSON');
  });
});

describe('the time limit', () => {
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  });

  it('lets a reply through just short of ten seconds', async () => {
    const { forecast, response } = await ask();
    vi.advanceTimersByTime(9_999);
    response.end(JSON.stringify({ daily: DAILY }));
    expect(await forecast).toHaveLength(2);
  });

  it('hangs up on a server that stays silent', async () => {
    const { forecast, response } = await ask();
    vi.advanceTimersByTime(10_000);
    await expect(forecast).rejects.toThrow('more than 10 seconds');
    await once(response, 'close');
  });

  it('covers a body that never ends', async () => {
    const fetchSpy = vi.spyOn(globalThis, 'fetch');
    const { forecast, response } = await ask();
    response.write('{"daily":');
    const headersArrived = fetchSpy.mock.results[0].value;
    await headersArrived;
    await Promise.all([
      expect(forecast).rejects.toThrow('more than 10 seconds'),
      vi.advanceTimersByTimeAsync(10_000),
    ]);
  });
});
