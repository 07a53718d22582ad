import { useState, type ReactNode } from 'react';

import { MIN_PASSPHRASE_LENGTH, normalPassphrase } from '@/domain/backup/passphrase';
import { type } from '@/domain/typing/field-rules';
import { backupText } from '@/i18n/backup';
import { common } from '@/i18n/common';
import { useText } from '@/i18n/language';
import { sharingText } from '@/i18n/sharing';
import { writeBackup, type Backup } from '@/jobs/backup/write-backup';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/form/text-field';
import { useCheckedForm } from '@/ui/form/use-checked-form';
import { Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Heading, Text } from '@/ui/text';
import { useAttempt } from '@/ui/use-attempt';
import { useLongWork } from '@/ui/use-long-work';

import { useApp } from '../shell/use-app';
import { BackupMade } from './backup-made';
import { ShowPassphraseRow } from './show-passphrase-row';

export function BackupScreen(): ReactNode {
  const app = useApp();
  const text = useText(backupText);
  const { appName } = useText(common);
  const attempt = useAttempt(useText(sharingText).failures);
  const making = useLongWork(text.making);
  const [isShown, setShown] = useState(false);
  const [backup, setBackup] = useState<Backup>();

  const rules = type({ passphrase: 'string', repeated: 'string' }).narrow((typed, context) => {
    const passphrase = normalPassphrase(typed.passphrase);
    if ([...passphrase].length < MIN_PASSPHRASE_LENGTH)
      return context.reject({ message: text.tooShort, path: ['passphrase'] });
    return (
      passphrase === normalPassphrase(typed.repeated) ||
      context.reject({ message: text.differs, path: ['repeated'] })
    );
  });
  const { control, handleSubmit, setFocus } = useCheckedForm(rules, { passphrase: '', repeated: '' });

  const share = ({ file }: Backup): Promise<boolean> => attempt(() => file.share(text.title));

  const make = handleSubmit(async ({ passphrase }) => {
    // A document that was just deleted is still stored while its deletion can be undone.
    await app.ledger.dismissUndo();
    const made = await making.run((progress) => writeBackup(app, { passphrase, title: appName, progress }));
    setBackup(made);
    if (made) await share(made);
  });

  if (backup) return <BackupMade backup={backup} onShare={() => share(backup)} />;
  return (
    <Screen title={text.title} footer={<Button label={text.make} onPress={make} />}>
      <Stack gap="sm">
        <Heading variant="title">{text.lead}</Heading>
        <Text color="inkSoft">{text.about}</Text>
      </Stack>
      <TextField
        control={control}
        name="passphrase"
        label={text.passphrase}
        hint={text.passphraseHint}
        secureTextEntry={!isShown}
        onSubmitEditing={() => setFocus('repeated')}
      />
      <TextField
        control={control}
        name="repeated"
        label={text.repeated}
        secureTextEntry={!isShown}
        onSubmitEditing={() => void attempt(make)}
      />
      <ShowPassphraseRow value={isShown} onChange={setShown} />
      <Notice tone="warning" {...text.noReset} />
      {making.sheet}
    </Screen>
  );
}
