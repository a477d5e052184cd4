import type { ReactElement, ReactNode } from 'react';
import { Section } from '../../components/Section';
import { useIsCaptureActive } from '../../hooks/useCaptureSettings';

interface CaptureSectionProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

/** Settings that a session or manual recording reads only at its start. While one runs, the title says so. */
export function CaptureSection({ title, ...sectionProps }: CaptureSectionProps): ReactElement {
  return <Section title={useIsCaptureActive() ? `${title} · changes apply next time` : title} {...sectionProps} />;
}
