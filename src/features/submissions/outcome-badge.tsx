import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import type { SubmissionOutcome } from '@/domain/claims/submission-outcome';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { submissionsText } from '@/i18n/submissions';
import { Badge } from '@/ui/badge';

const LOOKS = {
  waiting: { tone: 'neutral', icon: Clock },
  paid: { tone: 'accent', icon: Check },
  short: { tone: 'warning', icon: TriangleAlert },
  returned: { tone: 'neutral', icon: Undo2 },
} as const;

export function OutcomeBadge({ state, shortfall }: SubmissionOutcome): ReactNode {
  const text = useText(submissionsText);
  const { won } = useText(formats);
  return (
    <Badge label={state === 'short' ? text.shortBy(won(shortfall)) : text.state[state]} {...LOOKS[state]} />
  );
}
