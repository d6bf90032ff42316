import type { RequestHandler } from 'express';

/** One outside service on the mock server. */
export interface MockService {
  /** The mount path, such as `/usgs`. */
  path: string;
  router: RequestHandler;
  /**
   * Returns the environment variables that direct Cloud Functions to this
   * mock. `host` is the address at which a browser or phone reaches this computer.
   */
  getEnvironment?(host: string): Record<string, string>;
  /** A value for each Cloud Functions secret that this service needs. */
  secrets?: Record<string, string>;
}
