import type { LessonId } from '../../../domain/programs/curriculum';
import type { Diagram } from './Diagram';

export const ATTENTION_CYCLE: Diagram = {
  kind: 'cycle',
  nodes: [
    { labelId: 'hear', icon: 'ear-outline' },
    { labelId: 'worry', icon: 'cloud-outline', isHighlighted: true },
    { labelId: 'tense', icon: 'flash-outline' },
    { labelId: 'listen', icon: 'eye-outline' },
  ],
};

const ROOM_CONTRAST: Diagram = {
  kind: 'contrast',
  nodes: [
    { labelId: 'quietRoom', icon: 'volume-mute-outline' },
    { labelId: 'softSound', icon: 'volume-low-outline' },
  ],
};

export const LESSON_DIAGRAMS: Partial<Record<LessonId, Diagram>> = {
  nightSound: ROOM_CONTRAST,
  windingDown: {
    kind: 'steps',
    nodes: [
      { labelId: 'lowerLights', icon: 'bulb-outline' },
      { labelId: 'somethingEasy', icon: 'book-outline' },
      { labelId: 'breatheSlowly', icon: 'leaf-outline', isHighlighted: true },
    ],
  },
  leavingBed: {
    kind: 'cycle',
    nodes: [
      { labelId: 'lieAwake', icon: 'bed-outline' },
      { labelId: 'tryHarder', icon: 'barbell-outline', isHighlighted: true },
      { labelId: 'alert', icon: 'flash-outline' },
      { labelId: 'sleepLater', icon: 'moon-outline' },
    ],
  },
  worryTime: {
    kind: 'steps',
    nodes: [
      { labelId: 'writeWorry', icon: 'create-outline', isHighlighted: true },
      { labelId: 'nextStep', icon: 'footsteps-outline' },
      { labelId: 'untilTomorrow', icon: 'moon-outline' },
    ],
  },
  attentionAndThreat: ATTENTION_CYCLE,
  lowestLevel: ROOM_CONTRAST,
  thoughtsAndFeelings: {
    kind: 'steps',
    nodes: [
      { labelId: 'tinnitus', icon: 'ear-outline' },
      { labelId: 'thought', icon: 'chatbubble-outline', isHighlighted: true },
      { labelId: 'feeling', icon: 'heart-outline' },
    ],
  },
  lessChecking: {
    kind: 'cycle',
    nodes: [
      { labelId: 'unsure', icon: 'cloud-outline' },
      { labelId: 'check', icon: 'search-outline', isHighlighted: true },
      { labelId: 'briefRelief', icon: 'partly-sunny-outline' },
      { labelId: 'keepWatch', icon: 'eye-outline' },
    ],
  },
  everydaySound: {
    kind: 'contrast',
    nodes: [
      { labelId: 'earplugs', icon: 'volume-mute-outline' },
      { labelId: 'everydaySound', icon: 'cafe-outline' },
    ],
  },
  whatMatters: {
    kind: 'cycle',
    nodes: [
      { labelId: 'hear', icon: 'ear-outline' },
      { labelId: 'worry', icon: 'cloud-outline' },
      { labelId: 'doLess', icon: 'home-outline', isHighlighted: true },
      { labelId: 'emptierDay', icon: 'calendar-clear-outline' },
    ],
  },
  backgroundSound: ROOM_CONTRAST,
  switchingAttention: {
    kind: 'steps',
    nodes: [
      { labelId: 'nameIt', icon: 'chatbubble-outline' },
      { labelId: 'feelFeet', icon: 'footsteps-outline' },
      { labelId: 'nextStep', icon: 'locate-outline', isHighlighted: true },
    ],
  },
};
