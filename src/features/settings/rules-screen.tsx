import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { inSequence } from '@/domain/changes/change';
import { changeSettings, removeRules, setRules } from '@/domain/changes/settings';
import { planFor, rulesFor } from '@/domain/claims/plan-year';
import { sortBy, unique } from '@/domain/collections';
import { asTypedRules, rulesForm } from '@/domain/typing/rules-form';
import { common } from '@/i18n/common';
import { fieldProblems } from '@/i18n/field-problems';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { rulesText } from '@/i18n/rules';
import { terms } from '@/i18n/terms';
import { Button } from '@/ui/button';
import { Choices } from '@/ui/choices';
import { useCheckedForm } from '@/ui/form/use-checked-form';
import { useConfirmDiscard, useLeaveGuard } from '@/ui/form/use-leave-guard';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { useApp } from '../shell/use-app';
import { RuleFields } from './rule-fields';

export const RulesScreen = observer(function RulesScreen(): ReactNode {
  const { claims, ledger } = useApp();
  const linked = Number(useLocalSearchParams<{ year?: string }>().year);
  const withRules = Array.from(ledger.current.plans.keys(), Number);
  const years = sortBy(unique([...claims.years, ...withRules]), (each) => -each);
  const [year, setYear] = useState(years.includes(linked) ? linked : claims.year);
  return <YearRules key={year} year={year} years={years} onYear={setYear} />;
});

interface YearRulesProps {
  year: number;
  years: readonly number[];
  onYear(year: number): void;
}

const YearRules = observer(function YearRules({ year, years, onYear }: YearRulesProps): ReactNode {
  const { ledger } = useApp();
  const text = useText(rulesText);
  const format = useText(formats);
  const { planYear } = useText(terms);
  const { plans, settings } = ledger.current;
  const sourceYear = Number(planFor(ledger.current, year)?.id ?? year);
  const { control, handleSubmit, formState } = useCheckedForm(
    rulesForm({ ...useText(fieldProblems), ...text }),
    asTypedRules(rulesFor(ledger.current, year), settings),
  );
  const leave = useLeaveGuard(formState.isDirty);
  const confirmDiscard = useConfirmDiscard(formState.isDirty);

  const save = handleSubmit(async (checked) => {
    await ledger.apply(inSequence([setRules(year, checked.rules), changeSettings(checked.settings)]));
    leave();
  });
  const remove = async (): Promise<void> => {
    await ledger.apply(removeRules(year), { undoMessage: () => text.removed(year) });
    leave();
  };

  return (
    <Screen title={text.title} footer={<Button label={useText(common).save} onPress={save} />}>
      <Text color="inkSoft">{text.about}</Text>
      {plans.size > 0 && years.length > 1 && (
        <Choices
          label={planYear}
          choices={years.map((value) => ({ value, label: format.year(value) }))}
          value={year}
          onChange={(chosen) => chosen !== year && confirmDiscard(() => onYear(chosen))}
        />
      )}
      {sourceYear !== year && (
        <Notice title={text.follows(year, sourceYear)} message={text.changesFrom(year)} />
      )}
      <RuleFields control={control} />
      {sourceYear === year && plans.size > 1 && !formState.isDirty && (
        <Button kind="danger" label={text.followAgain(year)} onPress={remove} />
      )}
    </Screen>
  );
});
