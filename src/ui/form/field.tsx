import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import type { ViewStyle } from 'react-native';

import { Icon } from '../icon';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { radius, space, useColors } from '../theme';

interface FrameProps {
  label: string;
  hint?: string;
  /** Highlights the field and says why. It does not stop the form from being saved. */
  warning?: string;
  /** Shown under the field, such as values to choose from. */
  below?: ReactNode;
}

/** What every field of a form takes. */
export interface FieldProps<Form extends FieldValues, Value> extends FrameProps {
  control: Control<Form, unknown, unknown>;
  name: FieldPathByValue<Form, Value>;
  onFocus?(): void;
}

/** A control with its label above and its error, warning or hint below. */
export function Field({
  label,
  hint,
  warning,
  error,
  below,
  children,
}: FrameProps & { error?: string; children: ReactNode }): ReactNode {
  const problem = error ?? warning;
  const color = error ? 'danger' : 'warning';
  return (
    <Stack gap="sm">
      <Text variant="label" color="inkSoft">
        {label}
      </Text>
      {children}
      {problem ? (
        <Row gap="xs">
          <Icon glyph={CircleAlert} color={color} size={15} />
          <Text role={error ? 'alert' : undefined} variant="caption" color={color}>
            {problem}
          </Text>
        </Row>
      ) : null}
      {hint && !problem ? (
        <Text variant="caption" color="inkSoft">
          {hint}
        </Text>
      ) : null}
      {below}
    </Stack>
  );
}

/** The box that a value is typed or shown in. */
export function useFieldBox({
  error,
  warning,
  isFocused,
}: {
  error?: string;
  warning?: string;
  isFocused: boolean;
}): ViewStyle {
  const colors = useColors();
  const border = (error && 'danger') || (isFocused && 'accent') || (warning && 'warning') || 'line';
  return {
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1.5,
    borderRadius: radius.control,
    borderColor: colors[border],
    backgroundColor: warning && !error ? colors.warningSoft : colors.surface,
  };
}
