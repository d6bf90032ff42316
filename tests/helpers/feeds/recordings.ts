import { readFileSync } from 'node:fs';

export function readRecordingText(path: string) {
  return readFileSync(`../shared/external/fixtures/${path}`, 'utf8');
}

export function readRecording(path: string) {
  return JSON.parse(readRecordingText(`${path}.json`));
}
