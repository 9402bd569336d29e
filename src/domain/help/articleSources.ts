import type { ArticleId } from './articles';

export interface ArticleSource {
  /** In English, like the page itself. */
  citation: string;
  url: string;
}

const NICE_GUIDELINE = {
  citation: 'NICE, tinnitus guideline NG155',
  url: 'https://www.nice.org.uk/guidance/ng155/chapter/Recommendations',
};
const VA_GUIDELINE = {
  citation: 'VA/DoD, tinnitus guideline, 2024 (summary)',
  url: 'https://guidelinecentral.com/guideline/3922239',
};
const AAO_GUIDELINE = {
  citation: 'AAO-HNS, tinnitus guideline, 2014 (summary)',
  url: 'https://eguideline.guidelinecentral.com/i/397297/2',
};
const RNID_FIRST_STEPS = {
  citation: 'RNID, if you think you have tinnitus',
  url: 'https://rnid.org.uk/information-and-support/get-support-online/what-to-do-if-you-think-you-have-tinnitus',
};
const RNID_SLEEP = {
  citation: 'RNID, if tinnitus is affecting your sleep',
  url: 'https://rnid.org.uk/information-and-support/get-support-online/what-to-do-if-tinnitus-is-affecting-your-sleep/',
};
const NHS_GRAMPIAN = {
  citation: 'NHS Grampian, tinnitus service',
  url: 'https://www.nhsgrampian.org/service-hub/audiology/adult-audiology/tinnitus-service',
};
const TINNITUS_UK_SLEEP = {
  citation: 'Tinnitus UK, tips for a good night’s sleep',
  url: 'https://tinnitus.org.uk/understanding-tinnitus/living-with-tinnitus/sleeping/tips-for-a-good-nights-sleep/',
};

export const ARTICLE_SOURCES: Record<ArticleId, readonly ArticleSource[]> = {
  newToTinnitus: [
    NICE_GUIDELINE,
    NHS_GRAMPIAN,
    {
      citation: 'Wirral University Hospital NHS, all about tinnitus',
      url: 'https://www.wuth.nhs.uk/our-departments/a-z-of-departments/audiology-hearing-aids/adult-audiology-and-hearing-aids/tinnitus/all-about-tinnitus/',
    },
    RNID_FIRST_STEPS,
  ],
  flareUps: [NHS_GRAMPIAN, RNID_SLEEP, RNID_FIRST_STEPS, NICE_GUIDELINE],
  sleep: [
    TINNITUS_UK_SLEEP,
    {
      citation: 'Newcastle Hospitals NHS, tinnitus and sleep disturbance',
      url: 'https://newcastle-hospitals.nhs.uk/services/neurosciences/neurology/neurological-sleep-disorders/tinnitus-and-sleep-disturbance',
    },
    RNID_SLEEP,
  ],
  hearingAids: [
    VA_GUIDELINE,
    AAO_GUIDELINE,
    NICE_GUIDELINE,
    {
      citation: 'Northern Care Alliance NHS, ear wax',
      url: 'https://northerncarealliance.nhs.uk/patient-information/patient-leaflets/ent-ear-wax',
    },
  ],
  soundSensitivity: [
    {
      citation: 'nidirect (Northern Ireland government), hyperacusis',
      url: 'https://www.nidirect.gov.uk/conditions/hyperacusis',
    },
    {
      citation:
        'Sheffield Teaching Hospitals NHS, altered sound tolerance (reprint)',
      url: 'https://readkong.com/page/altered-sound-tolerance-information-for-patients-regional-2133314',
    },
  ],
  pills: [
    AAO_GUIDELINE,
    VA_GUIDELINE,
    {
      citation: 'St Claire and others, caffeine abstinence trial, 2010',
      url: 'https://research-information.bris.ac.uk/en/publications/caffeine-abstinence-an-ineffective-and-potentially-distressing-ti-2',
    },
    TINNITUS_UK_SLEEP,
  ],
  usingSound: [
    RNID_SLEEP,
    AAO_GUIDELINE,
    VA_GUIDELINE,
    {
      citation: 'Stein and others, notched music trial, 2016',
      url: 'https://pubmed.ncbi.nlm.nih.gov/26987755/',
    },
    {
      citation: 'Scarpa and others, notched music review, 2024',
      url: 'https://www.iris.unisa.it/handle/11386/4874391',
    },
    {
      citation: 'Tavanai and others, notched music review, 2024',
      url: 'https://pesquisa.bvsalud.org/bvsms/resource/pt/mdl-38847844',
    },
    {
      citation: 'Jiang and others, notched music review, 2025',
      url: 'https://apps.asha.org/EvidenceMaps/Articles/ArticleSummary/cf66116e-5a41-f011-8159-005056834e2b',
    },
    {
      citation: 'Binaural beats with ocean sound, 2019',
      url: 'https://pubmed.ncbi.nlm.nih.gov/31126569/',
    },
    {
      citation: 'Binaural beats, a trial in military personnel',
      url: 'https://avr.tums.ac.ir/index.php/avr/article/view/1056',
    },
  ],
  appointment: [
    NICE_GUIDELINE,
    VA_GUIDELINE,
    {
      citation: 'American Tinnitus Association, audiological care',
      url: 'https://www.ata.org/about-tinnitus/therapy-and-treatment-options/audiological/',
    },
    NHS_GRAMPIAN,
  ],
};
