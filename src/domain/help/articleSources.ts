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
const RNID_CAUSES = {
  citation: 'RNID, causes of tinnitus',
  url: 'https://rnid.org.uk/information-and-support/tinnitus/tinnitus-causes',
};
const RNID_MANAGING = {
  citation: 'RNID, managing tinnitus',
  url: 'https://rnid.org.uk/information-and-support/tinnitus/managing-tinnitus',
};
const FORTH_VALLEY = {
  citation: 'NHS Forth Valley, tinnitus',
  url: 'https://nhsforthvalley.com/health-services/az-of-services/audiology-services/tinnitus',
};
const TINNITUS_UK_SLEEP = {
  citation: 'Tinnitus UK, tips for a good night’s sleep',
  url: 'https://tinnitus.org.uk/understanding-tinnitus/living-with-tinnitus/sleeping/tips-for-a-good-nights-sleep/',
};

export const ARTICLE_SOURCES: Record<ArticleId, readonly ArticleSource[]> = {
  newToTinnitus: [
    NICE_GUIDELINE,
    {
      citation: 'UCLH NHS, tinnitus toolkit',
      url: 'https://www.uclh.nhs.uk/patients-and-visitors/patient-information-pages/tinnitus-toolkit',
    },
    RNID_CAUSES,
    RNID_MANAGING,
  ],
  flareUps: [
    RNID_CAUSES,
    FORTH_VALLEY,
    {
      citation: 'Tinnitus UK, taming tinnitus',
      url: 'https://tinnitus.org.uk/understanding-tinnitus/living-with-tinnitus/taming-tinnitus/',
    },
    NICE_GUIDELINE,
  ],
  sleep: [
    TINNITUS_UK_SLEEP,
    {
      citation: 'Newcastle Hospitals NHS, tinnitus and sleep disturbance',
      url: 'https://newcastle-hospitals.nhs.uk/services/neurosciences/neurology/neurological-sleep-disorders/tinnitus-and-sleep-disturbance',
    },
    {
      citation: 'RNID, if tinnitus is affecting your sleep',
      url: 'https://rnid.org.uk/information-and-support/get-support-online/what-to-do-if-tinnitus-is-affecting-your-sleep/',
    },
  ],
  hearingAids: [
    RNID_CAUSES,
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
      citation: 'NHS, hyperacusis',
      url: 'https://www.nhs.uk/conditions/hyperacusis/',
    },
  ],
  pills: [
    AAO_GUIDELINE,
    VA_GUIDELINE,
    {
      citation: 'St Claire and others, caffeine abstinence trial, 2010',
      url: 'https://research-information.bris.ac.uk/en/publications/caffeine-abstinence-an-ineffective-and-potentially-distressing-ti-2',
    },
    FORTH_VALLEY,
    TINNITUS_UK_SLEEP,
  ],
  usingSound: [
    RNID_MANAGING,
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
    {
      citation: 'Hearing Health Foundation, diagnosing tinnitus',
      url: 'https://hearinghealthfoundation.org/diagnosing_tinnitus',
    },
  ],
};
