import type { ReactNode } from 'react';

import { changeSettings } from '@/domain/changes/settings';
import type { Claimant } from '@/domain/model/settings';
import { CLAIMANT_FIELDS } from '@/domain/report/claim';
import { claimantForm, sizeLimitForm } from '@/domain/typing/export-forms';
import { exportText } from '@/i18n/export';
import { fieldProblems } from '@/i18n/field-problems';
import { useText } from '@/i18n/language';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useCheckedForm } from '@/ui/form/use-checked-form';
import { Text } from '@/ui/text';

import { useApp } from '../shell/use-app';

export function ClaimantSheet({ claimant, onClose }: { claimant: Claimant; onClose(): void }): ReactNode {
  const { ledger } = useApp();
  const text = useText(exportText).claimant;
  const form = useCheckedForm(claimantForm(useText(fieldProblems)), claimant);
  return (
    <FormSheet
      title={text.title}
      form={form}
      onSave={(typed) => ledger.apply(changeSettings({ claimant: typed }))}
      onClose={onClose}
    >
      {(field) => (
        <>
          <Text color="inkSoft">{text.hint}</Text>
          {CLAIMANT_FIELDS.map((name) => (
            <TextField key={name} {...field} name={name} label={text.field[name]} />
          ))}
        </>
      )}
    </FormSheet>
  );
}

export function SizeLimitSheet({ megabytes, onClose }: { megabytes: number; onClose(): void }): ReactNode {
  const { ledger } = useApp();
  const text = useText(exportText).limit;
  const form = useCheckedForm(sizeLimitForm(useText(fieldProblems)), {
    pdfLimitMegabytes: String(megabytes),
  });
  return (
    <FormSheet
      title={text.title}
      form={form}
      onSave={(limit) => ledger.apply(changeSettings(limit))}
      onClose={onClose}
    >
      {(field) => (
        <TextField
          {...field}
          name="pdfLimitMegabytes"
          label={text.field}
          hint={text.hint}
          inputMode="numeric"
          autoFocus
        />
      )}
    </FormSheet>
  );
}
