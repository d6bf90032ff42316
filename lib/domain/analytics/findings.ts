import { formatFishCount } from '../catches/formatCatch';
import { rankCatchGroups } from '../catches/rankCatchGroups';
import type { Catch } from '../records/catch';
import { formatHour } from '../time';
import type { Bar, BarKey, Chart, Charts } from './charts';

/** The least number of catches in a bar that supports a finding. */
export const MIN_SAMPLE_SIZE = 8;
/** The least share of that bar that its leading fly must have. */
const MIN_FLY_SHARE = 0.4;

export interface Finding {
  text: string;
  /** The catches on the leading fly. */
  catches: Catch[];
}

/** Matches a vowel, or a letter that is read by a name with an initial vowel, as in "RS2". */
const VOWEL_SOUND_PATTERN = /^([AEIOaeio]|[FHLMNRSX][A-Z]?[\d-])/;

function findLeadingFly({ catches }: Bar, condition: string): Finding | null {
  if (catches.length < MIN_SAMPLE_SIZE) return null;
  const [leader, runnerUp] = rankCatchGroups(catches, ({ flyName }) => flyName);
  const leaderCount = leader?.catches.length ?? 0;
  if (
    leaderCount / catches.length < MIN_FLY_SHARE ||
    leaderCount === runnerUp?.catches.length
  )
    return null;

  const article = VOWEL_SOUND_PATTERN.test(leader.name) ? 'an' : 'a';
  return {
    text: `${leaderCount.toLocaleString('en-US')} of your ${formatFishCount(catches.length)} ${condition} took ${article} ${leader.name}`,
    catches: leader.catches,
  };
}

/** Returns the finding of the largest bar that has a leading fly. */
function findInChart<Key extends BarKey>(
  { bars }: Chart<Key>,
  describeBar: (bar: Bar<Key>) => string
): Finding | null {
  const sortedBars = [...bars].sort(
    (left, right) => right.catches.length - left.catches.length
  );
  for (const bar of sortedBars) {
    const finding = findLeadingFly(bar, describeBar(bar));
    if (finding) return finding;
  }
  return null;
}

export function listFindings({
  waterTemp,
  pressureTrend,
  hour,
}: Charts): Finding[] {
  return [
    findInChart(waterTemp, ({ label }) => `at ${label}`),
    findInChart(pressureTrend, ({ label }) => `on ${label.toLowerCase()}`),
    findInChart(
      hour,
      ({ key, label }) => `between ${label} and ${formatHour(key + 1)}`
    ),
  ].filter((finding) => finding !== null);
}
