import FolderInput from 'lucide-react-native/icons/folder-input';
import Merge from 'lucide-react-native/icons/merge';
import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { canSplitAll } from '@/domain/cases/placement';
import { transferOf, type Subject } from '@/domain/cases/transfer';
import { caseActionsText } from '@/i18n/case-actions';
import { common } from '@/i18n/common';
import { useText } from '@/i18n/language';
import { Menu, type MenuItem } from '@/ui/menu';

import { useApp } from '../shell/use-app';
import { CasePicker } from './case-picker';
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

  if (!subject) return moving && <CasePicker subject={moving} onClose={() => setMoving(null)} />;

  const { summary, document } = subject;
  const split = transferOf(subject, 'newCase');
  const items: (MenuItem | false | null)[] = document
    ? [
        hasOtherCases && { title: text.move, icon: FolderInput, onPress: () => setMoving(subject) },
        split && { title: text.split, icon: Split, onPress: () => actions.transfer(split) },
        { ...deletion, onPress: () => actions.deleteDocument(document) },
      ]
    : [
        hasOtherCases && { title: text.merge, icon: Merge, onPress: () => setMoving(subject) },
        canSplitAll(summary.documents) && {
          title: text.splitAll,
          icon: Split,
          onPress: () => actions.splitAll(summary),
        },
        { ...deletion, onPress: () => actions.deleteCase(summary) },
      ];
  return (
    <Menu
      title={document ? names.ofDocument(document) : names.ofCase(summary)}
      items={items.filter((item) => !!item)}
      onClose={onClose}
    />
  );
}
