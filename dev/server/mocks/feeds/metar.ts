import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInSecond,
} from 'date-fns/constants';
import { Router } from 'express';

import { getBoundsCenter } from '@/lib/domain/map/bounds';

import { sendFeedResponse } from './areas';
import type { MockAirport } from './montanaSites';
import { listSitesInBounds, MOCK_AIRPORTS } from './sites';
import { getWeather, listSampleTimes } from './syntheticValues';

const RETENTION_MS = 30 * millisecondsInDay;

function createRow(airport: MockAirport, time: number): object {
  const { airTempC, pressureHpa, skyCover, weatherGroup } = getWeather(
    airport,
    time
  );
  return {
    ...airport,
    name: `${airport.name}, US`,
    obsTime: time / millisecondsInSecond,
    temp: airTempC,
    slp: pressureHpa,
    altim: Math.round(pressureHpa + 4),
    cover: skyCover,
    wxString: weatherGroup,
  };
}

export const metarRouter = Router().get(
  '/api/data/metar',
  ({ query }, response) => {
    const endTime = query.date ? Date.parse(String(query.date)) : Date.now();
    if (endTime < Date.now() - RETENTION_MS) {
      response
        .status(400)
        .json({ status: 'error', error: 'date is more than 30 days ago' });
      return;
    }

    const [south, west, north, east] = String(query.bbox)
      .split(',')
      .map(Number);
    const bounds = { south, west, north, east };
    const airports = listSitesInBounds(MOCK_AIRPORTS, bounds);
    const rows = listSampleTimes(
      endTime - Number(query.hours) * millisecondsInHour,
      endTime,
      millisecondsInHour
    )
      .reverse()
      .flatMap((time) => airports.map((airport) => createRow(airport, time)));
    sendFeedResponse(
      response,
      'metar',
      getBoundsCenter(bounds),
      rows.length > 0 ? rows : null
    );
  }
);
