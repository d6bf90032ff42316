import { addPost, addWithdrawal } from '@/lib/domain/reports/reportQueue';
import { sendReportQueue } from '@/lib/reports/sendReportQueue';
import {
  readReportQueue,
  updateReportQueue,
} from '@/lib/reports/storedReportQueue';
import { createReportRequest } from '@/tests/helpers/factories/guideReport';
import { createMemoryStorage } from '@/tests/helpers/memoryStorage';
import { connectReportClient } from '@/tests/helpers/reports';

let guide;
let storage;
beforeEach(async () => {
  guide = await connectReportClient();
  storage = createMemoryStorage();
});
afterEach(() => jest.restoreAllMocks());

const sendQueue = (firebase = guide) =>
  sendReportQueue({ firebase, storage }, guide.userId, {
    onPosted: jest.fn(),
    onWithdrawn: jest.fn(),
    onRefused: jest.fn(),
  });

async function queuePost(changes = {}) {
  const request = createReportRequest(changes);
  await updateReportQueue(storage, guide.userId, (queue) =>
    addPost(queue, request)
  );
  return request;
}

/** The server commits the first request, and its response is lost. */
async function sendQueueWithoutResponse() {
  const realFetch = globalThis.fetch;
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementationOnce(async (...parameters) => {
      await realFetch(...parameters);
      throw new TypeError('Network request failed');
    });
  await expect(sendQueue()).rejects.toMatchObject({
    code: 'functions/internal',
  });
}

test('a post whose response was lost is published once', async () => {
  await queuePost();
  await sendQueueWithoutResponse();

  await sendQueue();

  expect(await guide.readOwnReports()).toHaveLength(1);
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a withdrawal removes a post whose response was lost', async () => {
  const { id } = await queuePost();
  await sendQueueWithoutResponse();

  await updateReportQueue(storage, guide.userId, (queue) =>
    addWithdrawal(queue, id)
  );
  await sendQueue();

  expect(await guide.readOwnReports()).toEqual([]);
});

test('a refused post does not block the next one', async () => {
  await queuePost({ observedAt: 0 });
  const { id } = await queuePost();

  await sendQueue();

  expect((await readReportQueue(storage, guide.userId)).posts).toMatchObject([
    { refusal: 'too_old' },
  ]);
  expect(await guide.readOwnReports()).toMatchObject([{ id }]);
});

test("a queue is not sent with another user's session", async () => {
  const otherGuide = await connectReportClient();
  await queuePost();

  await sendQueue(otherGuide);

  expect(await otherGuide.readOwnReports()).toEqual([]);
});
