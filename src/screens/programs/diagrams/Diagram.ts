import type { IconName } from '../../../components/icons/Icon';
import type { diagrams } from '../../../i18n/locales/en/lessons.json';

/** Has the translation key `diagrams.label.<labelId>`. */
type LabelId = keyof typeof diagrams.label;

export interface DiagramNode {
  labelId: LabelId;
  icon: IconName;
  /** Marks the node that the lesson works on. */
  isHighlighted?: boolean;
}

export type CycleNodes = [DiagramNode, DiagramNode, DiagramNode, DiagramNode];
/** Without background sound, then with it. */
export type ContrastNodes = [DiagramNode, DiagramNode];

export type Diagram =
  | { kind: 'cycle'; nodes: CycleNodes }
  | { kind: 'steps'; nodes: [DiagramNode, DiagramNode, DiagramNode] }
  | { kind: 'contrast'; nodes: ContrastNodes };
