import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { coverRegions } from '@/domain/masking/strokes';
import type { IdRegion, Page } from '@/domain/model/page';
import { useText } from '@/i18n/language';
import { maskText } from '@/i18n/mask';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { MIN_TARGET, space } from '@/ui/theme';
import { useDialog } from '@/ui/use-dialog';

import { MaskStateBadge } from '../page/mask-badge';
import type { PaintingActions } from './use-painting';

interface MaskStatusProps {
  page: Page;
  exposed: readonly IdRegion[];
  asksForLook: boolean;
  actions: PaintingActions;
  onFocus(region: IdRegion | null): void;
}

/** Whether an outlined region is still in sight, with the way to dismiss one that holds no number. */
export function MaskStatus({ page, exposed, asksForLook, actions, onFocus }: MaskStatusProps): ReactNode {
  const text = useText(maskText);
  const dialog = useDialog();

  const askAboutEach = async (): Promise<void> => {
    for (const [index, region] of exposed.entries()) {
      onFocus(region);
      const answer = await dialog.ask({
        title: text.isThisOne(index + 1, exposed.length),
        message: region.kind === 'code' ? text.aboutCode : undefined,
        answers: [
          { label: text.coverIt, value: () => actions.paint(...coverRegions([region], page)) },
          { label: text.dismiss, value: () => actions.dismiss(region) },
        ],
      });
      if (!answer) break;
      answer();
    }
    onFocus(null);
  };

  return (
    <Row spread wrap gap="none" aria-live="polite" style={styles.status}>
      {asksForLook ? (
        <Text variant="label">
          {page.idRegions.every((region) => region.dismissed) ? text.noneFound : text.mayBeMore}
        </Text>
      ) : (
        <MaskStateBadge state={exposed.length > 0 ? 'exposed' : 'masked'} />
      )}
      {exposed.length > 0 && <Button small kind="plain" label={text.checkEach} onPress={askAboutEach} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: MIN_TARGET, paddingLeft: space.lg, paddingRight: space.xs },
});
