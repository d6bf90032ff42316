import { Router } from 'express';

import type { MockService } from '../mockService';
import { areasRouter } from './areas';
import { FEEDS_MOCK_ENVIRONMENT, FEEDS_MOCK_PATH } from './environment';
import { metarRouter } from './metar';
import { nceiRouter } from './ncei';
import { usgsRouter } from './usgs';

/** Synthetic USGS, aviationweather.gov and NCEI data for any US position and time. */
export const feedsMock: MockService = {
  path: FEEDS_MOCK_PATH,
  router: Router()
    .use('/usgs', usgsRouter)
    .use('/aviation-weather', metarRouter)
    .use('/ncei', nceiRouter)
    .use('/areas', areasRouter),
  getEnvironment: () => FEEDS_MOCK_ENVIRONMENT,
  secrets: { USGS_API_KEY: 'none' },
};
