import FolderInput from 'lucide-react-native/icons/folder-input';
import Merge from 'lucide-react-native/icons/merge';
import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { canSplitAll, canSplitOff } from '@/domain/cases/placement';
import type { CaseSummary } from '@/domain/cases/summary';
import type { Document } from '@/domain/model/document';
import { caseActionsText } from '@/i18n/case-actions';
import { common } from '@/i18n/common';
import { useText } from '@/i18n/language';
import { Menu, type MenuItem } from '@/ui/menu';

import { useApp } from '../shell/use-app';
import { CasePicker } from './case-picker';
import type { Subject } from './subject';
import { useCaseActions } from './use-case-actions';
import { useNames } from './use-names';

interface SubjectMenuProps {
  /** Null while it is closed. Keep it mounted, since the choice of a case comes after it has closed. */
  subject: Subject | null;
  onClose(): void;
}

/** All that a drag or a swipe can do, for screen readers, keyboards and long lists. */
export function SubjectMenu({ subject, onClose }: SubjectMenuProps): ReactNode {
  const hasOtherCases = useApp().ledger.current.cases.size > 1;
  const actions = useCaseActions();
  const names = useNames();
  const text = useText(caseActionsText);
  const deletion = { title: useText(common).delete, icon: Trash, destructive: true };
  const [moving, setMoving] = useState<Subject | null>(null);

  const caseItems = (summary: CaseSummary): (MenuItem | false)[] => [
    hasOtherCases && { title: text.merge, icon: Merge, onPress: () => setMoving(subject) },
    canSplitAll(summary.documents) && {
      title: text.splitAll,
      icon: Split,
      onPress: () => actions.splitAll(summary),
    },
    { ...deletion, onPress: () => actions.deleteCase(summary) },
  ];
  const documentItems = (summary: CaseSummary, document: Document): (MenuItem | false)[] => [
    hasOtherCases && { title: text.move, icon: FolderInput, onPress: () => setMoving(subject) },
    canSplitOff(document, summary.documents) && {
      title: text.split,
      icon: Split,
      onPress: () => actions.split(document),
    },
    { ...deletion, onPress: () => actions.deleteDocument(document) },
  ];

  if (!subject) return moving && <CasePicker subject={moving} onClose={() => setMoving(null)} />;
  const { summary, document } = subject;
  return (
    <Menu
      title={document ? names.ofDocument(document) : names.ofCase(summary)}
      items={(document ? documentItems(summary, document) : caseItems(summary)).filter((item) => !!item)}
      onClose={onClose}
    />
  );
}
