import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Icon, type Glyph } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { radius, space, useColors } from './theme';
import { Touchable, type TouchableProps } from './touchable';
import { useAttempt } from './use-attempt';

interface RowContent {
  title: string;
  detail?: string;
  icon?: Glyph;
  destructive?: boolean;
  /** Shown under the title and its detail, such as badges. */
  children?: ReactNode;
}

function Content({ title, detail, icon, destructive, children }: RowContent): ReactNode {
  return (
    <>
      {icon && <Icon glyph={icon} color={destructive ? 'danger' : 'inkSoft'} />}
      <Stack grow style={styles.lines}>
        <Text variant="strong" color={destructive ? 'danger' : 'ink'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="inkSoft">
            {detail}
          </Text>
        ) : null}
        {children}
      </Stack>
    </>
  );
}

interface ListRowProps extends RowContent, Pick<TouchableProps, 'onPress' | 'disabled'> {
  /** Replaces the chevron. Null on a row that acts instead of leading somewhere. */
  trailing?: ReactNode;
}

export function ListRow({ onPress, disabled, trailing, ...content }: ListRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row}>
      <Content {...content} />
      {trailing === undefined ? <Icon glyph={ChevronRight} color="outline" size={20} /> : trailing}
    </Touchable>
  );
}

interface ToggleProps extends RowContent {
  value: boolean;
  onChange(value: boolean): unknown;
  disabled?: boolean;
}

export function CheckRow({
  value,
  onChange,
  disabled,
  trailing,
  ...content
}: ToggleProps & { trailing?: ReactNode }): ReactNode {
  const colors = useColors();
  const box = value
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.outline };
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={[styles.box, box]}>{value && <Icon glyph={Check} color="onAccent" size={16} />}</View>
      <Content {...content} />
      {trailing}
    </Touchable>
  );
}

export function SwitchRow({ value, onChange, disabled, ...content }: ToggleProps): ReactNode {
  const colors = useColors();
  const attempt = useAttempt();
  // The second is React Native for Web's name for the thumb of a switch that is on.
  const thumb = { thumbColor: 'white', activeThumbColor: 'white' };
  return (
    <Row style={styles.row}>
      <Content {...content} />
      <Switch
        aria-label={content.title}
        value={value}
        disabled={disabled}
        onValueChange={(next) => void attempt(() => onChange(next))}
        trackColor={{ true: colors.accent, false: colors.outline }}
        style={styles.switch}
        {...thumb}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.sm,
  },
  lines: { gap: 2 },
  box: {
    width: 24,
    height: 24,
    borderWidth: 2,
    borderRadius: radius.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  switch: { height: 31 },
});
