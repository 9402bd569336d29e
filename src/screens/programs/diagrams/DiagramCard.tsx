import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { useIsLargeText } from '../../../hooks/useBreakpoints';
import { useFormatters } from '../../../hooks/useLocale';
import { ContrastDiagram } from './ContrastDiagram';
import { CycleDiagram } from './CycleDiagram';
import type { Diagram } from './Diagram';
import { NodeList } from './NodeList';
import { StepsDiagram } from './StepsDiagram';

/** Screen readers get one image, named with the labels in their logical order. */
export function DiagramCard({ diagram }: { diagram: Diagram }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const label = joinDetails([
    t(`diagrams.description.${diagram.kind}`),
    ...diagram.nodes.map(({ labelId }) => t(`diagrams.label.${labelId}`)),
  ]);
  return (
    <Card accessible role="img" aria-label={label}>
      <DiagramContent diagram={diagram} />
    </Card>
  );
}

function DiagramContent({ diagram }: { diagram: Diagram }) {
  const isLargeText = useIsLargeText();
  if (diagram.kind === 'contrast') {
    return <ContrastDiagram nodes={diagram.nodes} />;
  }
  if (isLargeText) {
    return <NodeList diagram={diagram} />;
  }
  return diagram.kind === 'cycle' ? (
    <CycleDiagram nodes={diagram.nodes} />
  ) : (
    <StepsDiagram nodes={diagram.nodes} />
  );
}
