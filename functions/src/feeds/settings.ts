import { z } from 'zod';

/** Secret Manager cannot store an empty value, so this one selects keyless requests. */
const NO_API_KEY = 'none';

export interface UsgsSettings {
  baseUrl: string;
  apiKey: string | null;
}

export interface FeedSettings {
  usgs: UsgsSettings;
  aviationWeatherBaseUrl: string;
  nceiBaseUrl: string;
}

const environmentSchema = z.object({
  USGS_BASE_URL: z.url().default('https://api.waterdata.usgs.gov/ogcapi/v1'),
  USGS_API_KEY: z.string().trim().default(NO_API_KEY),
  AVIATION_WEATHER_BASE_URL: z.url().default('https://aviationweather.gov'),
  NCEI_BASE_URL: z.url().default('https://www.ncei.noaa.gov'),
});

export function parseFeedSettings(environment: unknown): FeedSettings {
  const variables = environmentSchema.parse(environment);
  return {
    usgs: {
      baseUrl: variables.USGS_BASE_URL,
      apiKey:
        variables.USGS_API_KEY === NO_API_KEY ? null : variables.USGS_API_KEY,
    },
    aviationWeatherBaseUrl: variables.AVIATION_WEATHER_BASE_URL,
    nceiBaseUrl: variables.NCEI_BASE_URL,
  };
}
