import { parse } from 'csv-parse/sync';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';

import { createCanvas } from '@/tests/unit/classifier/fixtures';
import { readPhotoIndex } from '@/tools/classifier/data/photoIndex';
import { downloadDataset } from '@/tools/dataset/downloadDataset';

import {
  createObservation,
  createPhoto,
  startMockINaturalist,
} from './mockINaturalist';

const SEARCH = {
  className: 'mayfly_nymph',
  taxonNames: ['Ephemeroptera'],
  lifeStageIds: [5, 6],
};

let mock;
let outputDirectory;

beforeEach(async () => {
  mock = await startMockINaturalist(await createCanvas(8, 8).png().toBuffer());
  mock.observations = [createObservation(1), createObservation(2)];
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'dataset-'));
});

afterEach(async () => {
  mock.stopServer();
  await rm(outputDirectory, { recursive: true });
});

async function downloadRows(options = {}) {
  await downloadDataset({
    apiUrl: mock.url,
    bucketUrl: mock.url,
    requestIntervalMs: 0,
    outputDirectory,
    photosPerClass: 10,
    searches: [SEARCH],
    logProgress: jest.fn(),
    ...options,
  });
  return parse(await readFile(path.join(outputDirectory, 'index.csv')), {
    columns: true,
  });
}

async function downloadFileNames(options) {
  return (await downloadRows(options)).map(({ file }) => path.basename(file));
}

test('searches by exact taxon, life stage and license', async () => {
  await downloadRows();

  expect(Object.fromEntries(mock.requestUrls[1].searchParams)).toMatchObject({
    taxon_id: '8',
    term_id: '1',
    term_value_id: '5,6',
    photo_license: 'cc0,cc-by',
  });
});

test('records the license, attribution and observation of a photo', async () => {
  const [row] = await downloadRows();

  expect(row).toMatchObject({
    licence: 'cc-by',
    attribution: '(c) observer, some rights reserved (CC BY)',
    source_path: 'https://www.inaturalist.org/observations/2',
  });
});

test('writes JPEGs and an index that training can read', async () => {
  await downloadRows();

  const [photo] = await readPhotoIndex(outputDirectory);

  expect(photo.className).toBe('mayfly_nymph');
  expect((await sharp(photo.absolutePath).metadata()).format).toBe('jpeg');
});

test('takes only CC0 and CC BY photos', async () => {
  mock.observations = [
    createObservation(1, [createPhoto(11, 'cc-by-nc'), createPhoto(12, 'cc0')]),
    createObservation(2, [createPhoto(21, null), createPhoto(22, 'cc-by-sa')]),
  ];

  expect(await downloadFileNames()).toEqual(['12.jpg']);
});

test('requests the large rendition with the extension of the photo', async () => {
  mock.observations = [createObservation(1, [createPhoto(5, 'cc0', 'png')])];

  await downloadRows();

  expect(mock.requestUrls.map(({ pathname }) => pathname)).toContain(
    '/photos/5/large.png'
  );
});

test('follows pages until the class has enough photos', async () => {
  mock.observations = [1, 2, 3, 4, 5].map((id) => createObservation(id));

  expect(await downloadFileNames({ photosPerClass: 3 })).toEqual([
    '5.jpg',
    '4.jpg',
    '3.jpg',
  ]);
});

test.each([
  ['deleted', { status: 404 }],
  ['undecodable', { status: 200, body: 'not an image' }],
  ['empty', { status: 200 }],
])('skips a photo that is %s', async (_, response) => {
  mock.overrides['/photos/2/large.jpg'] = response;

  expect(await downloadFileNames()).toEqual(['1.jpg']);
});

test('does not download a photo again on a second run', async () => {
  await downloadRows();
  mock.overrides['/photos/2/large.jpg'] = { status: 500 };

  expect(await downloadFileNames()).toEqual(['2.jpg', '1.jpg']);
});

test.each([
  ['/observations', 429],
  ['/photos/2/large.jpg', 503],
])('fails when %s returns status %i', async (pathname, status) => {
  mock.overrides[pathname] = { status };

  await expect(downloadRows()).rejects.toThrow(`returned status ${status}`);
});

test('fails on an unknown taxon', async () => {
  const searches = [{ ...SEARCH, taxonNames: ['Ephemero'] }];

  await expect(downloadRows({ searches })).rejects.toThrow(
    'no taxon named Ephemero'
  );
});
