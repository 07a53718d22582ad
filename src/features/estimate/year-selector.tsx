import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { planYearPeriod } from '@/domain/claims/plan-year';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { terms } from '@/i18n/terms';
import { Select } from '@/ui/select';
import type { TextProps } from '@/ui/text';

import { useApp } from '../shell/use-app';

export const YearSelector = observer(function YearSelector({
  variant,
}: Pick<TextProps, 'variant'>): ReactNode {
  const { claims, ledger } = useApp();
  const { planYear } = useText(terms);
  const format = useText(formats);
  const periodOf = (year: number): string => {
    const { first, last } = planYearPeriod(ledger.current, year);
    return `${format.date(first)} – ${format.date(last)}`;
  };

  return (
    <Select
      variant={variant}
      label={planYear}
      choices={claims.years.map((year) => ({ value: year, label: format.year(year) }))}
      detailOf={periodOf}
      value={claims.year}
      onChange={(year) => claims.showYear(year)}
    />
  );
});
