import Files from 'lucide-react-native/icons/files';
import type { ReactNode } from 'react';

import { serviceDateOf, type Document } from '@/domain/model/document';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { reviewText } from '@/i18n/review';
import { Notice } from '@/ui/notice';

import { useApp } from '../shell/use-app';
import { usePaperName } from './use-paper-name';

interface LaterPageNoticeProps {
  firstPage: Document;
  /** False makes it a question. */
  isSure: boolean;
  children: ReactNode;
}

export function LaterPageNotice({ firstPage, isSure, children }: LaterPageNoticeProps): ReactNode {
  const patient = useApp().ledger.current.people.get(firstPage.personId)?.label;
  const text = useText(reviewText).laterPage;
  const date = useText(formats).date(serviceDateOf(firstPage));
  const name = usePaperName()(firstPage);
  return (
    <Notice
      icon={Files}
      tone={isSure ? 'accent' : 'warning'}
      title={isSure ? text.title(name) : text.question(name)}
      message={`${patient} · ${date}\n${text.message}`}
    >
      {children}
    </Notice>
  );
}
