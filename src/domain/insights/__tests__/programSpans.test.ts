import { listProgramSpans } from '../programSpans';

function listJanuarySpans(completedDates: string[]) {
  return listProgramSpans([{ programId: 'focus', completedDates }], {
    startDate: '2027-01-01',
    endDate: '2027-01-31',
  });
}

describe('listProgramSpans', () => {
  it('joins completed days that are a week apart', () => {
    expect(listJanuarySpans(['2027-01-02', '2027-01-09'])).toEqual([
      { programId: 'focus', startDayIndex: 1, endDayIndex: 8 },
    ]);
  });

  it('starts a new span after a longer gap', () => {
    expect(listJanuarySpans(['2027-01-02', '2027-01-10'])).toHaveLength(2);
  });

  it('omits the days before the range', () => {
    expect(listJanuarySpans(['2026-12-31', '2027-01-01'])).toMatchObject([
      { startDayIndex: 0 },
    ]);
  });
});
