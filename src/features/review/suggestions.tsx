import type { ReactNode } from 'react';

import type { PrintedField } from '@/domain/review/boxes';
import { suggestionsFor } from '@/domain/review/doubts';
import { groupDigits } from '@/domain/typing/won';
import { documentFieldsText } from '@/i18n/document-fields';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';

import type { DocumentForm } from './use-document-form';

/** Other values that the paper offers for a field, each one tap away. */
export function Suggestions({ form, field }: { form: DocumentForm; field: PrintedField }): ReactNode {
  const text = useText(documentFieldsText);
  const format = useText(formats);
  const suggestions = form.readings
    ? suggestionsFor<string | number>(form.readings[field], form.paper[field])
    : [];
  if (suggestions.length === 0) return null;

  const shown = (value: string | number): string => {
    if (typeof value === 'number') return format.won(value);
    return field === 'institutionName' ? value : format.date(value);
  };
  return (
    <Row wrap>
      {suggestions.map(({ value, where }) => (
        <Button
          key={value}
          small
          kind="tinted"
          label={text.use(shown(value))}
          onPress={() => form.fill(field, typeof value === 'number' ? groupDigits(value) : value, where)}
        />
      ))}
    </Row>
  );
}
