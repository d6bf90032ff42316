import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { collection, getDocs, limit, query } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import { KIT_DURATION_MS } from '@/lib/domain/subscription/grants';
import { connectUser } from '@/tests/helpers/subscriptions';

/** The stored `subStatus` stays `active`, as it does until the next refresh. */
async function connectKitOwnerOnDay(dayNumber) {
  const redeemedAt =
    Date.now() - (dayNumber - 1) * millisecondsInDay - millisecondsInHour;
  const { firebase } = await connectUser('subscriber', {
    subExpiresAt: redeemedAt + KIT_DURATION_MS,
  });
  return firebase;
}

const readGuideReports = ({ firestore }) =>
  getDocs(query(collection(firestore, 'guideReports'), limit(1)));
const sendInvalidPhoto = ({ functions }) =>
  httpsCallable(functions, 'secondOpinion')({ jpegBase64: 'AAAA' });

describe('on day 365 of a kit year', () => {
  test('guide reports can be read', async () => {
    await expect(
      readGuideReports(await connectKitOwnerOnDay(365))
    ).resolves.toHaveProperty('docs');
  });

  test('a second opinion request reaches the photo validation', async () => {
    await expect(
      sendInvalidPhoto(await connectKitOwnerOnDay(365))
    ).rejects.toMatchObject({ code: 'functions/invalid-argument' });
  });
});

describe('on day 366 of a kit year', () => {
  test('guide reports are refused', async () => {
    await expect(
      readGuideReports(await connectKitOwnerOnDay(366))
    ).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('a second opinion is refused', async () => {
    await expect(
      sendInvalidPhoto(await connectKitOwnerOnDay(366))
    ).rejects.toMatchObject({ code: 'functions/permission-denied' });
  });
});
