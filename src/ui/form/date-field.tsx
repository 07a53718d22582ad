import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { IsoDate } from '@/domain/dates';
import { calendarText } from '@/i18n/calendar';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';

import { Button } from '../button';
import { Calendar } from '../calendar';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Sheet } from '../sheet';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { Field, useFieldBox, type FieldProps } from './field';

interface DateFieldProps<Form extends FieldValues> extends FieldProps<Form, IsoDate | null> {
  /** The last day that can be picked. */
  today: IsoDate;
  /** Where the calendar opens while the field is empty. */
  near?: IsoDate | null;
  /** For half a row: no weekday, and the icon only while the field is empty. */
  brief?: boolean;
}

export function DateField<Form extends FieldValues>(props: DateFieldProps<Form>): ReactNode {
  const { control, name, today, near, brief, onFocus, ...frame } = props;
  const text = useText(calendarText);
  const format = useText(formats);
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setOpen] = useState(false);
  const date: IsoDate | null = field.value;
  const error = fieldState.error?.message;
  const box = useFieldBox({ error, warning: frame.warning, isFocused: isOpen });
  const shown = date ? (brief ? format.date : format.fullDate)(date) : text.noDate;

  const open = (): void => {
    onFocus?.();
    setOpen(true);
  };
  const pick = (picked: IsoDate | null): void => {
    field.onChange(picked);
    field.onBlur();
    setOpen(false);
  };

  return (
    <Field {...frame} error={error}>
      <Touchable ref={ref} aria-label={`${frame.label}, ${shown}`} onPress={open} style={box}>
        <Row spread>
          <Text color={date ? 'ink' : 'inkSoft'}>{shown}</Text>
          {!(brief && date) && <Icon glyph={CalendarDays} color="inkSoft" size={20} />}
        </Row>
      </Touchable>
      {isOpen && (
        <Sheet
          title={frame.label}
          onClose={() => setOpen(false)}
          footer={
            <Row wrap>
              <Button grow kind="secondary" label={text.clear} onPress={() => pick(null)} />
              <Button grow kind="secondary" label={text.today} onPress={() => pick(today)} />
            </Row>
          }
        >
          <Calendar value={date} opensAt={date ?? near ?? today} lastDay={today} onPick={pick} />
        </Sheet>
      )}
    </Field>
  );
}
