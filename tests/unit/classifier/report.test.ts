import { SPECIMENS_BY_CLASS } from '@/tools/classifier/data/classes';
import { formatReport } from '@/tools/classifier/evaluation/report';

function createPrediction(expectedClass, predictedClasses, isConfident) {
  return {
    photo: { style: 'field', source: 'owner/photos' },
    expectedClass,
    isConfident,
    candidates: predictedClasses.map((name) => ({
      ...SPECIMENS_BY_CLASS[name],
      confidence: 0.5,
    })),
  };
}

test('reports top-1, top-3, answered and right if answered', () => {
  const report = formatReport('Test', [
    createPrediction('scud', ['scud'], true),
    createPrediction('scud', ['sowbug', 'scud'], true),
    createPrediction('scud', ['sowbug', 'scud'], false),
    createPrediction('scud', ['egg'], false),
  ]);

  expect(report).toContain(
    '| Field | 25.0% (1/4) | 75.0% (3/4) | 50.0% (2/4) | 50.0% (1/2) |'
  );
});

test('counts only a confident aquatic answer as a false positive', () => {
  const report = formatReport('Test', [
    createPrediction('spider', ['scud'], true),
    createPrediction('spider', ['scud'], false),
    createPrediction('spider', ['ant'], true),
  ]);

  expect(report).toContain('| spider | 33.3% (1/3) |');
});
