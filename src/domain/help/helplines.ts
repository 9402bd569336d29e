/** What a caller must know about a number. Each is a key of `talk.note`. */
export type PhoneNote =
  | 'allHours'
  | 'atLeast18Hours'
  | 'unknownHours'
  | 'inFrench'
  | 'inDutch'
  | 'fromMobiles'
  | 'provincial'
  | 'uncertainCoverage'
  | 'lastConfirmed2023'
  | 'exceptThreePrefectures'
  | 'medical';

export interface PhoneLine {
  /** The service's own name, which is never translated. Emergency numbers have none. */
  name?: string;
  /** As it is written locally. */
  number: string;
  notes: readonly PhoneNote[];
}

export interface Helplines {
  crisisLines: readonly PhoneLine[];
  emergencyLine: PhoneLine | null;
}

function createAllHoursLine(
  name: string,
  number: string,
  ...notes: PhoneNote[]
): PhoneLine {
  return { name, number, notes: ['allHours', ...notes] };
}

/** Only confirmed numbers belong here. docs/helpline-sources.md gives the rule and the sources. */
const HELPLINES = {
  AE: {
    crisisLines: [],
    emergencyLine: { number: '998', notes: ['medical'] },
  },
  AR: {
    crisisLines: [
      createAllHoursLine('Línea Nacional de Salud Mental', '0800-999-0091'),
    ],
    emergencyLine: { number: '911', notes: ['provincial'] },
  },
  AU: {
    crisisLines: [createAllHoursLine('Lifeline', '13 11 14')],
    emergencyLine: { number: '000', notes: [] },
  },
  BE: {
    crisisLines: [
      createAllHoursLine(
        'Centre de Prévention du Suicide',
        '0800 32 123',
        'inFrench',
      ),
      createAllHoursLine('Zelfmoordlijn', '1813', 'inDutch'),
    ],
    emergencyLine: { number: '112', notes: [] },
  },
  CA: {
    crisisLines: [createAllHoursLine('Suicide Crisis Helpline', '988')],
    emergencyLine: { number: '911', notes: [] },
  },
  CH: {
    crisisLines: [createAllHoursLine('La Main Tendue', '143')],
    emergencyLine: { number: '144', notes: ['medical'] },
  },
  CL: {
    crisisLines: [
      createAllHoursLine(
        'Línea de Prevención del Suicidio',
        '*4141',
        'fromMobiles',
      ),
    ],
    emergencyLine: { number: '131', notes: ['medical'] },
  },
  CN: {
    crisisLines: [
      {
        name: '全国统一心理援助热线',
        number: '12356',
        notes: ['atLeast18Hours'],
      },
    ],
    emergencyLine: { number: '120', notes: ['medical'] },
  },
  CO: {
    crisisLines: [createAllHoursLine('Línea 106', '106', 'uncertainCoverage')],
    emergencyLine: { number: '123', notes: [] },
  },
  EG: {
    crisisLines: [
      {
        name: 'General Secretariat of Mental Health',
        number: '0220816831',
        notes: ['unknownHours'],
      },
    ],
    emergencyLine: { number: '123', notes: ['medical'] },
  },
  ES: {
    crisisLines: [createAllHoursLine('Línea 024', '024')],
    emergencyLine: { number: '112', notes: [] },
  },
  FR: {
    crisisLines: [
      createAllHoursLine('Numéro national de prévention du suicide', '3114'),
    ],
    emergencyLine: { number: '15', notes: ['medical'] },
  },
  GB: {
    crisisLines: [createAllHoursLine('Samaritans', '116 123')],
    emergencyLine: { number: '999', notes: [] },
  },
  HK: {
    crisisLines: [createAllHoursLine('Mental Health Support Hotline', '18111')],
    emergencyLine: null,
  },
  IE: {
    crisisLines: [createAllHoursLine('Samaritans', '116 123')],
    emergencyLine: null,
  },
  IN: {
    crisisLines: [createAllHoursLine('Tele-MANAS', '14416')],
    emergencyLine: { number: '112', notes: [] },
  },
  JP: {
    crisisLines: [
      createAllHoursLine(
        'よりそいホットライン',
        '0120-279-338',
        'exceptThreePrefectures',
      ),
    ],
    emergencyLine: { number: '119', notes: ['medical'] },
  },
  LB: {
    crisisLines: [createAllHoursLine('Embrace National Lifeline', '1564')],
    emergencyLine: { number: '140', notes: ['medical'] },
  },
  MX: {
    crisisLines: [createAllHoursLine('Línea de la Vida', '800 911 2000')],
    emergencyLine: { number: '911', notes: [] },
  },
  NZ: {
    crisisLines: [createAllHoursLine('Need to talk?', '1737')],
    emergencyLine: { number: '111', notes: [] },
  },
  PK: {
    crisisLines: [
      {
        name: 'Humraaz',
        number: '1166',
        notes: ['unknownHours', 'lastConfirmed2023'],
      },
    ],
    emergencyLine: { number: '1122', notes: ['provincial'] },
  },
  SA: {
    crisisLines: [],
    emergencyLine: { number: '997', notes: ['medical'] },
  },
  SG: {
    crisisLines: [createAllHoursLine('Samaritans of Singapore', '1767')],
    emergencyLine: { number: '995', notes: ['medical'] },
  },
  TW: {
    crisisLines: [createAllHoursLine('安心專線', '1925')],
    emergencyLine: { number: '119', notes: ['medical'] },
  },
  US: {
    crisisLines: [createAllHoursLine('Suicide & Crisis Lifeline', '988')],
    emergencyLine: { number: '911', notes: [] },
  },
  VN: {
    crisisLines: [],
    emergencyLine: { number: '115', notes: ['medical'] },
  },
  ZZ: { crisisLines: [], emergencyLine: null },
} satisfies Record<string, Helplines>;

export type HelplineRegion = keyof typeof HELPLINES;

/** CLDR's code for an unknown region. It stands for every region without an entry. */
export const OTHER_REGION = 'ZZ';

function isHelplineRegion(regionCode: string): regionCode is HelplineRegion {
  return regionCode in HELPLINES;
}

export const LISTED_REGIONS = Object.keys(HELPLINES)
  .filter(isHelplineRegion)
  .filter(region => region !== OTHER_REGION);

export function resolveHelplineRegion(regionCode: string): HelplineRegion {
  return isHelplineRegion(regionCode) ? regionCode : OTHER_REGION;
}

export function getHelplines(region: HelplineRegion): Helplines {
  return HELPLINES[region];
}

export function createDialUrl({ number }: PhoneLine): string {
  return `tel:${number.replace(/[ -]/g, '')}`;
}
