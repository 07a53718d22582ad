import Eye from 'lucide-react-native/icons/eye';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { maskStateOf, type MaskState } from '@/domain/masking/mask-state';
import type { DocumentType } from '@/domain/model/document';
import { useText } from '@/i18n/language';
import { terms } from '@/i18n/terms';
import { Badge } from '@/ui/badge';

import { usePage } from './use-page';

const LOOKS = {
  exposed: { tone: 'danger', icon: ShieldAlert },
  unchecked: { tone: 'warning', icon: Eye },
  masked: { tone: 'accent', icon: ShieldCheck },
} as const;

/** How a page stands with its ID numbers. Nothing, where it has none. */
export const MaskBadge = observer(function MaskBadge({
  id,
  type,
}: {
  id: string;
  type: DocumentType;
}): ReactNode {
  const page = usePage(id);
  return page && <MaskStateBadge state={maskStateOf(page, type)} />;
});

export function MaskStateBadge({ state }: { state: MaskState }): ReactNode {
  const words = useText(terms).maskState;
  return state !== 'clear' && <Badge label={words[state]} {...LOOKS[state]} />;
}
