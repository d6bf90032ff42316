import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { Router } from 'express';

import { sendFeedResponse } from './areas';
import type { MockAirport } from './montanaSites';
import { MOCK_AIRPORTS } from './sites';
import { getWeather, listSampleTimes } from './syntheticValues';

const SITE_LIST_HEADER =
  'GHCN_ID,LATITUDE,LONGITUDE,ELEVATION,STATE,NAME,GSN,(US)HCN_(US)CRN,WMO_ID,ICAO,ISO_CODE';

function getGhcnId({ icaoId }: MockAirport): string {
  return `USI0000${icaoId}`;
}

function formatSiteLine(airport: MockAirport): string {
  const name = airport.name.split(',')[0].toUpperCase();
  return `${getGhcnId(airport)},${airport.lat},${airport.lon},,,${name},,,,${airport.icaoId},US`;
}

function createRow(airport: MockAirport, time: number): object {
  const { airTempC, pressureHpa, skyCover, weatherGroup } = getWeather(
    airport,
    time
  );
  return {
    DATE: new Date(time).toISOString().replace('.000Z', ''),
    temperature: airTempC.toFixed(1),
    sea_level_pressure: pressureHpa.toFixed(1),
    sky_cover_summation_1: `${skyCover}:04;`,
    pres_wx_AU1: weatherGroup && `${weatherGroup}:02`,
  };
}

export const nceiRouter = Router()
  .get(
    '/oa/global-historical-climatology-network/hourly/doc/ghcnh-station-list.csv',
    (_, response) => {
      response
        .type('csv')
        .send(
          [SITE_LIST_HEADER, ...MOCK_AIRPORTS.map(formatSiteLine)].join('\n')
        );
    }
  )
  .get('/access/services/data/v1', ({ query }, response) => {
    const airport = MOCK_AIRPORTS.find(
      (candidate) => getGhcnId(candidate) === query.stations
    );
    const startTime = Date.parse(String(query.startDate));
    const endTime = Date.parse(String(query.endDate)) + millisecondsInDay - 1;
    const rows = airport
      ? listSampleTimes(startTime, endTime, millisecondsInHour).map((time) =>
          createRow(airport, time)
        )
      : [];
    sendFeedResponse(response, 'ghcnh', airport, rows);
  });
