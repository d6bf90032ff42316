import {
  CLASS_NAMES,
  type ClassName,
  isAquatic,
  isImmature,
  SPECIMENS_BY_CLASS,
} from '../data/classes';
import { PHONE_SOURCES } from '../data/sources';
import {
  formatRate,
  getPredictedClass,
  isAnswered,
  isAnsweredAsAquatic,
  isTop1,
  isTop3,
  type Prediction,
} from './metrics';

const SPECIMEN_CLASSES = CLASS_NAMES.filter((name) => SPECIMENS_BY_CLASS[name]);
const ACCURACY_COLUMNS = ['Top-1', 'Top-3', 'Answered', 'Right if answered'];
const CONFIDENCE_BIN_STARTS = [0, 0.3, 0.55, 0.7, 0.9];

/** The first row is the header. */
type Table = (string | number)[][];

function formatTable([header, ...rows]: Table): string {
  return [header, header.map(() => '---'), ...rows]
    .map((row) => `| ${row.join(' | ')} |`)
    .join('\n');
}

function selectClass(predictions: Prediction[], name: ClassName): Prediction[] {
  return predictions.filter(({ expectedClass }) => expectedClass === name);
}

function getAccuracyRow(name: string, predictions: Prediction[]): string[] {
  return [
    name,
    formatRate(predictions, isTop1),
    formatRate(predictions, isTop3),
    formatRate(predictions, isAnswered),
    formatRate(predictions.filter(isAnswered), isTop1),
  ];
}

function applySecondOpinion(prediction: Prediction): Prediction {
  return { ...prediction, ...prediction.secondOpinion };
}

function getAccuracyTable(predictions: Prediction[]): Table {
  const aquatic = predictions.filter(({ expectedClass }) =>
    isAquatic(expectedClass)
  );
  const field = aquatic.filter(({ photo }) => photo.style === 'field');
  const notSure = aquatic.filter(({ secondOpinion }) => secondOpinion);
  const subsets = {
    Field: field,
    'Field nymphs and larvae': field.filter(({ expectedClass }) =>
      isImmature(expectedClass)
    ),
    Phone: aquatic.filter(({ photo }) => PHONE_SOURCES.includes(photo.source)),
    'Field, tray and lab': aquatic,
    'Not sure: device': notSure,
    'Not sure: second opinion': notSure.map(applySecondOpinion),
  };
  return [
    ['Aquatic photos', ...ACCURACY_COLUMNS],
    ...Object.entries(subsets).map(([name, subset]) =>
      getAccuracyRow(name, subset)
    ),
  ];
}

function getFalsePositiveTable(predictions: Prediction[]): Table {
  const rows = CLASS_NAMES.filter((name) => !isAquatic(name)).map((name) => {
    const subset = selectClass(predictions, name);
    const notSure = subset.filter(({ secondOpinion }) => secondOpinion);
    return [
      name,
      formatRate(subset, isAnsweredAsAquatic),
      formatRate(notSure.map(applySecondOpinion), isAnsweredAsAquatic),
    ];
  });
  return [['Answered as aquatic', 'Device', 'Second opinion'], ...rows];
}

function getClassTable(predictions: Prediction[]): Table {
  const answered = predictions.filter(isAnswered);
  const rows = SPECIMEN_CLASSES.map((name) => [
    name,
    formatRate(selectClass(predictions, name), isTop1),
    formatRate(
      answered.filter((prediction) => getPredictedClass(prediction) === name),
      isTop1
    ),
  ]);
  return [['Class', 'Top-1', 'Precision if answered'], ...rows];
}

function getConfusionMatrix(predictions: Prediction[]): Table {
  const rows = SPECIMEN_CLASSES.map((name, index) => {
    const predicted = selectClass(predictions, name).map(getPredictedClass);
    const counts = SPECIMEN_CLASSES.map(
      (column) =>
        predicted.filter((className) => className === column).length || ''
    );
    return [`${index + 1} ${name}`, ...counts];
  });
  return [['Expected', ...rows.map((_, index) => index + 1)], ...rows];
}

function getCalibrationTable(predictions: Prediction[]): Table {
  const rows = CONFIDENCE_BIN_STARTS.map((start, index) => {
    const end = CONFIDENCE_BIN_STARTS.at(index + 1) ?? Infinity;
    const bin = predictions.filter(
      ({ candidates: [{ confidence }] }) =>
        confidence >= start && confidence < end
    );
    const total = bin.reduce(
      (sum, { candidates }) => sum + candidates[0].confidence,
      0
    );
    return [start, (total / bin.length).toFixed(2), formatRate(bin, isTop1)];
  });
  return [['Confidence from', 'Mean confidence', 'Right'], ...rows];
}

/** Returns the Markdown tables that docs/model.md is made from. */
export function formatReport(title: string, predictions: Prediction[]): string {
  const tables = [
    getAccuracyTable(predictions),
    getFalsePositiveTable(predictions),
    getClassTable(predictions),
    getConfusionMatrix(predictions),
    getCalibrationTable(predictions),
  ];
  return [`## ${title}`, ...tables.map(formatTable), ''].join('\n\n');
}
