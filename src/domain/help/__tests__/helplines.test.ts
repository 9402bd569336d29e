import {
  createDialUrl,
  getHelplines,
  resolveHelplineRegion,
} from '../helplines';

it.each([
  ['AE', [], '998'],
  ['AR', ['08009990091'], '911'],
  ['AU', ['131114'], '000'],
  ['BE', ['080032123', '1813'], '112'],
  ['CA', ['988'], '911'],
  ['CH', ['143'], '144'],
  ['CL', ['*4141'], '131'],
  ['CN', ['12356'], '120'],
  ['CO', ['106'], '123'],
  ['EG', ['0220816831'], '123'],
  ['ES', ['024'], '112'],
  ['FR', ['3114'], '15'],
  ['GB', ['116123'], '999'],
  ['HK', ['18111'], null],
  ['IE', ['116123'], null],
  ['IN', ['14416'], '112'],
  ['JP', ['0120279338'], '119'],
  ['LB', ['1564'], '140'],
  ['MX', ['8009112000'], '911'],
  ['NZ', ['1737'], '111'],
  ['PK', ['1166'], '1122'],
  ['SA', [], '997'],
  ['SG', ['1767'], '995'],
  ['TW', ['1925'], '119'],
  ['US', ['988'], '911'],
  ['VN', [], '115'],
  ['DE', [], null],
])(
  'in %s dials the crisis lines %j and the emergency number %s',
  (regionCode, crisisNumbers, emergencyNumber) => {
    const { crisisLines, emergencyLine } = getHelplines(
      resolveHelplineRegion(regionCode),
    );

    expect(crisisLines.map(createDialUrl)).toEqual(
      crisisNumbers.map(number => `tel:${number}`),
    );
    expect(emergencyLine && createDialUrl(emergencyLine)).toBe(
      emergencyNumber && `tel:${emergencyNumber}`,
    );
  },
);
