import Ban from 'lucide-react-native/icons/ban';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { transferOf } from '@/domain/cases/transfer';
import { caseActionsText } from '@/i18n/case-actions';
import { useText } from '@/i18n/language';
import { Badge } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space, useColors } from '@/ui/theme';

import { CaseFace } from '../case-face';
import { DocumentFace } from '../document-face';
import type { CaseDrag } from './case-drag';
import { InHand } from './in-hand';

/** Drawn over the whole screen during a drag: what is held, and empty space to drop a row on. */
export const DragLayer = observer(function DragLayer({ drag }: { drag: CaseDrag }): ReactNode {
  const { held, frame, finger } = drag;
  const { ground } = useColors();
  if (!held || !frame) return null;

  const footer = { top: frame.y + frame.height, left: frame.x, width: frame.width, backgroundColor: ground };
  return (
    <View aria-hidden style={styles.layer}>
      {transferOf(held, 'newCase') && (
        <View style={[styles.footer, footer]}>
          <EmptySpace drag={drag} />
        </View>
      )}
      <InHand held={held} finger={finger} width={frame.width - 2 * space.lg} hint={<Hint drag={drag} />}>
        {held.document ? (
          <View style={styles.row}>
            <DocumentFace document={held.document} />
          </View>
        ) : (
          <CaseFace summary={held.summary} chevron={ChevronDown} />
        )}
      </InHand>
    </View>
  );
});

/** It covers the screen's buttons, so that it is in reach however full the list is. */
const EmptySpace = observer(function EmptySpace({ drag }: { drag: CaseDrag }): ReactNode {
  const colors = useColors();
  const isLit = drag.transfer?.effect === 'split' && !drag.isRefused;
  const look = isLit
    ? { borderColor: colors.accent, backgroundColor: colors.accentSoft }
    : { borderColor: colors.outline };
  return (
    <Row style={[styles.emptySpace, look]}>
      <Icon glyph={Plus} color={isLit ? 'accent' : 'inkSoft'} size={18} />
      <Text variant="label" color={isLit ? 'accent' : 'inkSoft'}>
        {useText(caseActionsText).emptySpace}
      </Text>
    </Row>
  );
});

const Hint = observer(function Hint({ drag }: { drag: CaseDrag }): ReactNode {
  const { dropHint } = useText(caseActionsText);
  if (drag.isRefused) return <Badge tone="danger" icon={Ban} label={dropHint.refused} />;
  return drag.transfer && <Badge tone="accent" icon={Plus} label={dropHint[drag.transfer.effect]} />;
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  footer: { position: 'absolute', bottom: 0, paddingHorizontal: space.lg, paddingVertical: space.sm },
  emptySpace: {
    flex: 1,
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radius.card,
  },
  row: { paddingRight: space.lg },
});
