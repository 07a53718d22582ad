import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { addDays, addMonths, type IsoDate } from '@/domain/dates';
import { calendarText } from '@/i18n/calendar';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';

import { IconButton } from './button';
import type { Glyph } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { MIN_TARGET, radius, useColors } from './theme';
import { Touchable } from './touchable';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
/** Always six, so that the arrows stay under the finger from month to month. */
const WEEKS = [0, 1, 2, 3, 4, 5];

const firstOfMonth = (date: IsoDate): IsoDate => `${date.slice(0, 8)}01`;

interface CalendarProps {
  value: IsoDate | null;
  opensAt: IsoDate;
  lastDay: IsoDate;
  onPick(date: IsoDate): void;
}

export function Calendar({ value, opensAt, lastDay, onPick }: CalendarProps): ReactNode {
  const text = useText(calendarText);
  const format = useText(formats);
  const { accent, fill } = useColors();
  const [month, setMonth] = useState(firstOfMonth(opensAt > lastDay ? lastDay : opensAt));
  const firstSunday = addDays(month, -dayjs(month).day());

  const arrow = (label: string, icon: Glyph, months: number): ReactNode => {
    const target = addMonths(month, months);
    return (
      <IconButton label={label} icon={icon} disabled={target > lastDay} onPress={() => setMonth(target)} />
    );
  };

  const day = (date: IsoDate): ReactNode =>
    firstOfMonth(date) === month ? (
      <Touchable
        key={date}
        role="radio"
        aria-checked={date === value}
        aria-label={format.fullDate(date)}
        disabled={date > lastDay}
        onPress={() => onPick(date)}
        style={[
          styles.cell,
          date === lastDay && { backgroundColor: fill },
          date === value && { backgroundColor: accent },
        ]}
      >
        <Text color={date === value ? 'onAccent' : 'ink'}>{dayjs(date).date()}</Text>
      </Touchable>
    ) : (
      <View key={date} style={styles.cell} />
    );

  return (
    <Stack>
      <Row gap="none">
        {arrow(text.previousYear, ChevronsLeft, -12)}
        {arrow(text.previousMonth, ChevronLeft, -1)}
        <Text variant="strong" align="center" aria-live="polite" style={styles.month}>
          {format.yearMonth(month)}
        </Text>
        {arrow(text.nextMonth, ChevronRight, 1)}
        {arrow(text.nextYear, ChevronsRight, 12)}
      </Row>
      <Row gap="none" aria-hidden>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} style={styles.cell}>
            <Text variant="caption" color="inkSoft">
              {format.weekday(addDays(firstSunday, weekday))}
            </Text>
          </View>
        ))}
      </Row>
      {WEEKS.map((week) => (
        <Row key={week} gap="none">
          {WEEKDAYS.map((weekday) => day(addDays(firstSunday, week * WEEKDAYS.length + weekday)))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1 },
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
