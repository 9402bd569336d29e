import type { LanguageCode } from '../../src/domain/language';
import type { UserData } from '../../src/domain/schemas/appData';
import type { Profile } from '../../src/domain/schemas/profile';
import { createReport } from '../../src/report/createReport';
import { FAKE_NOW } from '../fakes/FakeClock';
import { FakeLocalization } from '../fakes/FakeLocalization';
import { createScenarioData } from '../scenarios/createScenarioData';

const BASE_DATA = createScenarioData('newSubscriber', new Date(FAKE_NOW));

/** Creates the report of the 30 days that end on 2027-01-08. */
export function createTestReport(
  fields: Partial<UserData>,
  language: LanguageCode = 'en',
  regionCode = 'US',
) {
  const data = { ...BASE_DATA, ...fields };
  const localization = new FakeLocalization('en');
  localization.regionCode = regionCode;
  return createReport(data, {
    today: '2027-01-08',
    period: 'last30Days',
    questions: data.visitQuestions,
    language,
    localization,
  });
}

export function getReportText(fields: Partial<UserData>): string {
  return createTestReport(fields).html.replace(/(<[^>]*>|\s)+/g, ' ');
}

export function getProfileReportText(fields: Partial<Profile>): string {
  return getReportText({ profile: { ...BASE_DATA.profile, ...fields } });
}
