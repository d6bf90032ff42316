import { loadBundledClassifier, predictFile } from './predictFile';

async function printPredictions(files: string[]): Promise<void> {
  const classifier = await loadBundledClassifier();
  for (const file of files) {
    const prediction = await predictFile(classifier, file);
    console.log(JSON.stringify(prediction));
    if ('error' in prediction) process.exitCode = 1;
  }
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run classifier:predict -- FILE...');
  process.exit(2);
}
// npm runs scripts in the package root; FILE is relative to the caller.
process.chdir(process.env.INIT_CWD ?? '.');
void printPredictions(files);
