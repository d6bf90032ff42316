import { getMoonPhase } from '@/lib/domain/moonPhase';
import {
  readRecording,
  readRecordingText,
} from '@/tests/helpers/feeds/recordings';

const USNO_PHASES = ['new', 'first_quarter', 'full', 'last_quarter'];

test('names the phase at all 1,039 USNO instants from 2015 to 2035', () => {
  const rows = readRecording('usno/moon-phases-2015-2035');

  expect(rows).toHaveLength(1039);
  expect(rows.map((row) => getMoonPhase(Date.parse(`${row.Date}Z`)))).toEqual(
    rows.map((row) => USNO_PHASES[row.Phase])
  );
});

test('names the phase in every tenth year from 1800 to 2100', () => {
  const lines = readRecordingText(
    'usno/moon-phases-1800-2100-every-tenth-year.txt'
  )
    .trim()
    .split('\n');
  const rows = lines.map((line) => line.trim().split(' '));

  expect(rows.map(([, time]) => getMoonPhase(Date.parse(time)))).toEqual(
    rows.map(([phase]) => USNO_PHASES[phase])
  );
});
