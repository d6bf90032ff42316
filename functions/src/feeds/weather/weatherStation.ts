import type { Position } from '@/lib/domain/position';

export interface WeatherReport {
  time: number;
  weather: string | null;
  airTempC: number | null;
  seaLevelPressureHpa: number | null;
  altimeterHpa: number | null;
}

export interface WeatherSite extends Position {
  id: string;
  name: string;
}

export interface WeatherStation extends WeatherSite {
  reports: WeatherReport[];
}
