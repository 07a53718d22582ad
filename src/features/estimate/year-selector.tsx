import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { planYearPeriod } from '@/domain/claims/plan-year';
import { estimateText } from '@/i18n/estimate';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { Icon } from '@/ui/icon';
import { Menu, type MenuItem } from '@/ui/menu';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { useApp } from '../shell/use-app';

export const YearSelector = observer(function YearSelector(): ReactNode {
  const { claims, ledger } = useApp();
  const text = useText(estimateText);
  const format = useText(formats);
  const [isOpen, setOpen] = useState(false);

  const itemFor = (year: number): MenuItem => {
    const { first, last } = planYearPeriod(ledger.current, year);
    return {
      title: text.year(year),
      detail: `${format.date(first)} – ${format.date(last)}`,
      icon: year === claims.year ? Check : Calendar,
      onPress: () => claims.showYear(year),
    };
  };

  return (
    <>
      <Touchable
        aria-label={`${text.planYear} ${text.year(claims.year)}`}
        style={styles.button}
        onPress={() => setOpen(true)}
      >
        <Text variant="heading">{text.year(claims.year)}</Text>
        <Icon glyph={ChevronDown} color="inkSoft" size={18} />
      </Touchable>
      {isOpen && (
        <Menu title={text.planYear} items={claims.years.map(itemFor)} onClose={() => setOpen(false)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
});
