import { parsePhotoMetadata } from '@/lib/domain/photoMetadata';

const DateTimeOriginal = '2026:06:14 19:30:05';
const MOUNTAIN_TIME = {
  instant: Date.parse('2026-06-15T01:30:05Z'),
  utcOffsetMinutes: -360,
};

describe('takenAt', () => {
  test('uses the offset tag', () => {
    expect(
      parsePhotoMetadata({ DateTimeOriginal, OffsetTimeOriginal: '-06:00' })
        .takenAt
    ).toEqual(MOUNTAIN_TIME);
  });

  test('derives the offset from a GPS timestamp that lags', () => {
    const exif = {
      DateTimeOriginal,
      GPSDateStamp: '2026:06:15',
      GPSTimeStamp: '01:29:41',
    };

    expect(parsePhotoMetadata(exif).takenAt).toEqual(MOUNTAIN_TIME);
  });

  test("uses the device's time zone when no tag gives the offset", () => {
    expect(parsePhotoMetadata({ DateTimeOriginal }).takenAt.instant).toBe(
      new Date(2026, 5, 14, 19, 30, 5).getTime()
    );
  });

  test.each([undefined, '', '0000:00:00 00:00:00', 'yesterday', 20260614])(
    'is null for %p',
    (value) => {
      expect(
        parsePhotoMetadata({ DateTimeOriginal: value }).takenAt
      ).toBeNull();
    }
  );
});

describe('position', () => {
  test.each([
    ['unsigned, as on iOS', 111.75],
    ['signed, as on Android', -111.75],
  ])('reads a western longitude that is %s', (_, GPSLongitude) => {
    const exif = {
      GPSLatitude: 45.2,
      GPSLatitudeRef: 'N',
      GPSLongitude,
      GPSLongitudeRef: 'W',
    };

    expect(parsePhotoMetadata(exif).position).toEqual({
      lat: 45.2,
      lon: -111.75,
    });
  });

  test.each([
    {},
    { GPSLatitude: 0, GPSLongitude: 0 },
    { GPSLatitude: 95, GPSLongitude: 10 },
  ])('is null for %p', (exif) => {
    expect(parsePhotoMetadata(exif).position).toBeNull();
  });
});
