import { getMockServerUrl } from '../../../config';

export const FEEDS_MOCK_PATH = '/feeds';
export const FEEDS_MOCK_URL = `${getMockServerUrl()}${FEEDS_MOCK_PATH}`;

export const FEEDS_MOCK_ENVIRONMENT = {
  USGS_BASE_URL: `${FEEDS_MOCK_URL}/usgs`,
  AVIATION_WEATHER_BASE_URL: `${FEEDS_MOCK_URL}/aviation-weather`,
  NCEI_BASE_URL: `${FEEDS_MOCK_URL}/ncei`,
};
