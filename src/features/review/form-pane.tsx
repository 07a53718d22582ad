import { useState, type ReactNode } from 'react';

import type { Point } from '@/domain/geometry';
import type { Page } from '@/domain/model/page';
import { boxAt, valueFor, type Box, type PrintedField } from '@/domain/review/boxes';
import { documentFieldsText } from '@/i18n/document-fields';
import { useText } from '@/i18n/language';
import { Menu } from '@/ui/menu';

import { PagePane } from './page-pane';
import type { DocumentForm } from './use-document-form';

interface FormPaneProps {
  page: Page;
  form: DocumentForm;
  /** The fields that a tapped box may fill. */
  fills: readonly PrintedField[];
}

/** The page, following the form's focus. A tapped box fills the focused field, or else asks which. */
export function FormPane({ page, form, fills }: FormPaneProps): ReactNode {
  const text = useText(documentFieldsText);
  const [asked, setAsked] = useState<Box>();

  const usesOf = ({ text: printed, where }: Box) =>
    fills.flatMap((field) => {
      const value = valueFor(field, printed);
      return value ? { field, title: text.label[field], onPress: () => form.fill(field, value, where) } : [];
    });

  const tap = (point: Point): void => {
    const box = boxAt(page.reading?.boxes ?? [], point);
    const uses = box ? usesOf(box) : [];
    const focused = uses.find(({ field }) => field === form.focus?.field);
    if (focused) focused.onPress();
    else if (uses.length > 0) setAsked(box);
  };

  return (
    <>
      <PagePane page={page} focus={form.focus?.where} onTap={tap} />
      {asked && (
        <Menu title={text.useBoxAs(asked.text)} items={usesOf(asked)} onClose={() => setAsked(undefined)} />
      )}
    </>
  );
}
