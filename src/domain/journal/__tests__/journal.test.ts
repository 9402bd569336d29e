import { createTestDraft } from '../../../../dev/testing/historyFixtures';
import { shouldOfferSupport } from '../journal';

describe('shouldOfferSupport', () => {
  it.each([{ distress: 9 }, { mood: 1 }])('is true for %j', ratings => {
    expect(shouldOfferSupport(createTestDraft('2027-01-08', ratings))).toBe(
      true,
    );
  });

  it.each([{ distress: 8 }, { mood: 2 }, { mood: null }])(
    'is false for %j',
    ratings => {
      expect(shouldOfferSupport(createTestDraft('2027-01-08', ratings))).toBe(
        false,
      );
    },
  );
});
