import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';

import type { CaseSummary } from '@/domain/cases/summary';
import { daysBetween } from '@/domain/dates';
import { maskStateOf, type MaskState } from '@/domain/masking/mask-state';
import type { Document } from '@/domain/model/document';
import { casesText } from '@/i18n/cases';
import { useText } from '@/i18n/language';
import { terms } from '@/i18n/terms';
import { Badge } from '@/ui/badge';
import { useAttempt } from '@/ui/use-attempt';

import { MaskBadge } from '../page/mask-badge';
import { useApp } from '../shell/use-app';

/** A card that flies past in a scroll is gone before its pages are read. */
const LOAD_PAGES_AFTER_MS = 150;

const STATUS_LOOKS = {
  draft: { tone: 'neutral' },
  ready: { tone: 'accent' },
  submitted: { tone: 'neutral', icon: Check },
} as const;

/** A case's status and all that needs the user's attention, for a row that wraps. */
export function CaseBadges({ summary }: { summary: CaseSummary }): ReactNode {
  const { status, lacks, missingPapers, mismatches, supplementOf, documents } = summary;
  const words = useText(terms);
  const text = useText(casesText);
  return (
    <>
      <Badge label={words.status[status]} {...STATUS_LOOKS[status]} />
      {summary.urgency && <DeadlineBadge summary={summary} />}
      {supplementOf && <Badge label={text.supplement} />}
      {lacks && <Badge tone="warning" label={words.lacks[lacks]} />}
      {missingPapers.map((paper) => (
        <Badge key={paper} tone="warning" label={words.missingPaper[paper]} />
      ))}
      {mismatches.map((mismatch) => (
        <Badge key={mismatch} tone="warning" label={text.notOnPapers[mismatch]} />
      ))}
      {status !== 'submitted' && <ExposureBadge documents={documents} />}
    </>
  );
}

const DeadlineBadge = observer(function DeadlineBadge({ summary }: { summary: CaseSummary }): ReactNode {
  const { today } = useApp().clock;
  const text = useText(casesText);
  if (summary.urgency === 'expired') return <Badge tone="danger" icon={ClockAlert} label={text.expired} />;
  return (
    summary.deadline && (
      <Badge tone="warning" icon={Clock} label={text.dueSoon(daysBetween(today, summary.deadline))} />
    )
  );
});

/** The badge of the document whose ID numbers are least safe. Nothing, where all are. */
const ExposureBadge = observer(function ExposureBadge({
  documents,
}: Pick<CaseSummary, 'documents'>): ReactNode {
  const { pages } = useApp();
  const attempt = useAttempt();
  useEffect(() => {
    const load = (): void => void attempt(() => pages.load(documents.map(({ id }) => id)));
    const timer = setTimeout(load, LOAD_PAGES_AFTER_MS);
    return () => clearTimeout(timer);
  }, [attempt, pages, documents]);

  const states = documents.map(({ id, type }) => {
    const page = pages.get(id);
    return page && maskStateOf(page, type);
  });
  const first = (state: MaskState): Document | undefined => documents[states.indexOf(state)];
  const worst = first('exposed') ?? first('unchecked');
  return worst && <MaskBadge id={worst.id} type={worst.type} />;
});
