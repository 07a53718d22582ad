import type { ReactNode } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';

import type { TypedRules } from '@/domain/typing/rules-form';
import { common } from '@/i18n/common';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { rulesText } from '@/i18n/rules';
import { terms } from '@/i18n/terms';
import { ChoiceField, SwitchField } from '@/ui/form/choice-field';
import { AmountField, TextField } from '@/ui/form/text-field';
import { Card } from '@/ui/layout';
import { Heading } from '@/ui/text';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

/** The three rules that every plan has come first, and the rest can be left as they are. */
export function RuleFields({ control }: { control: Control<TypedRules, unknown, unknown> }): ReactNode {
  const text = useText(rulesText);
  const names = useText(terms).rule;
  const { units } = useText(common);
  const format = useText(formats);
  const requireItemized = useWatch({ control, name: 'requireItemized' });
  const { errors } = useFormState({ control, name: 'itemizedAbove' });
  const rule = (name: keyof typeof names) => ({ control, name, label: names[name], hint: text.hints[name] });

  return (
    <>
      <Card gap="lg">
        <AmountField {...rule('deductiblePerCase')} placeholder="0" />
        <AmountField {...rule('annualLimit')} />
        <TextField {...rule('claimWindowMonths')} unit={units.months} inputMode="numeric" />
      </Card>
      <Card gap="lg">
        <Heading>{text.otherLimits}</Heading>
        <AmountField {...rule('upgradedRoomDailyLimit')} />
        <AmountField {...rule('herbalAnnualLimit')} />
      </Card>
      <Card gap="xs">
        <Heading>{text.papers}</Heading>
        <SwitchField control={control} name="requirePrescription" label={text.requirePrescription} />
        <SwitchField control={control} name="requireItemized" label={text.requireItemized} />
        {(requireItemized || errors.itemizedAbove) && (
          <AmountField control={control} name="itemizedAbove" label={text.itemizedAbove} placeholder="0" />
        )}
      </Card>
      <Card gap="lg">
        <Heading>{text.everyYear}</Heading>
        <TextField
          control={control}
          name="excludedWords"
          label={text.excludedWords}
          hint={text.excludedWordsHint}
          multiline
        />
        <TextField
          control={control}
          name="reminderLeadDays"
          label={text.reminderLeadDays}
          hint={text.reminderLeadDaysHint}
          unit={units.days}
          inputMode="numeric"
        />
        <ChoiceField
          control={control}
          name="planYearStartMonth"
          label={text.planYearStartMonth}
          choices={MONTHS.map((value) => ({ value, label: format.month(value) }))}
        />
      </Card>
    </>
  );
}
