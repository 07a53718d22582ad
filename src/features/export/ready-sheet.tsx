import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { exportText } from '@/i18n/export';
import { useText } from '@/i18n/language';
import { terms } from '@/i18n/terms';
import type { OutgoingFile } from '@/platform/sharing/types';
import type { ExportStore } from '@/stores/export-store';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Row, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useAttempt } from '@/ui/use-attempt';

import { useMarkSubmitted } from './use-mark-submitted';

interface ReadySheetProps {
  store: ExportStore;
  /** The first has been to the share sheet already. */
  files: readonly OutgoingFile[];
  onClose(): void;
}

/** The finished files. A share sheet does not tell whether one was sent, so only the user marks the cases. */
export const ReadySheet = observer(function ReadySheet({
  store,
  files,
  onClose,
}: ReadySheetProps): ReactNode {
  const text = useText(exportText);
  const { action } = useText(terms);
  const attempt = useAttempt(text.failures);
  const markSubmitted = useMarkSubmitted();
  const [unshared, setUnshared] = useState(files.slice(1));
  const [next] = unshared;
  const offersMarking = !next && !store.isRepeat;

  const share = (file: OutgoingFile): unknown =>
    attempt(async () => {
      await file.share(text.share);
      setUnshared((left) => left.filter((each) => each !== file));
    });
  const mark = async (): Promise<void> => {
    await markSubmitted(store.chosen.map(({ id }) => id));
    onClose();
    router.dismissTo('/');
  };

  const footer = (
    <>
      {next && (
        <Button label={text.shareFile(files.indexOf(next) + 1, files.length)} onPress={() => share(next)} />
      )}
      {offersMarking && <Button label={action.markSubmitted} onPress={mark} />}
      {offersMarking && <Button kind="secondary" label={text.notYet} onPress={onClose} />}
    </>
  );
  return (
    <Sheet title={text.ready} onClose={onClose} footer={footer}>
      <Stack>
        {files.map((file) => (
          <ListRow
            key={file.name}
            icon={FileText}
            title={file.name}
            detail={`${text.size(file.size)} · ${unshared.includes(file) ? text.notShared : text.shareAgain}`}
            trailing={<Icon glyph={Share} color="accent" size={20} />}
            onPress={() => share(file)}
          >
            {file.size > store.limit && (
              <Row>
                <Badge tone="warning" label={text.isOverLimit} />
              </Row>
            )}
          </ListRow>
        ))}
      </Stack>
      {offersMarking && <Text color="inkSoft">{text.whyMark}</Text>}
    </Sheet>
  );
});
