import FileLock from 'lucide-react-native/icons/file-lock';
import { useState, type ReactNode } from 'react';

import { isFailure } from '@/domain/failure';
import { textField, type } from '@/domain/typing/field-rules';
import { backupText } from '@/i18n/backup';
import { fieldProblems } from '@/i18n/field-problems';
import { useText } from '@/i18n/language';
import { restoreText } from '@/i18n/restore';
import { checkBackup, type CheckedBackup } from '@/jobs/backup/check-backup';
import type { PickedFile } from '@/platform/picker/types';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/form/text-field';
import { useCheckedForm } from '@/ui/form/use-checked-form';
import { Card } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { useAttempt } from '@/ui/use-attempt';
import { useLongWork } from '@/ui/use-long-work';

import { useLauncher } from '../shell/use-launcher';
import { ShowPassphraseRow } from './show-passphrase-row';

interface OpenBackupProps {
  file: PickedFile;
  onOpened(backup: CheckedBackup): void;
  onChoose(): unknown;
  onBack?(): void;
}

/** Asks for the passphrase, and checks the whole file with it. */
export function OpenBackup({ file, onOpened, onChoose, onBack }: OpenBackupProps): ReactNode {
  const { cryptography } = useLauncher().platform;
  const text = useText(restoreText);
  const attempt = useAttempt(text.failures);
  const checking = useLongWork(text.checking);
  const [isShown, setShown] = useState(false);
  const rules = type({ passphrase: textField(useText(fieldProblems), { required: true, max: Infinity }) });
  const { control, handleSubmit, setError } = useCheckedForm(rules, { passphrase: '' });

  const check = handleSubmit(async ({ passphrase }) => {
    try {
      const backup = await checking.run((progress) => checkBackup(cryptography, file, passphrase, progress));
      if (backup) onOpened(backup);
    } catch (error) {
      if (!isFailure(error, 'wrongPassphrase')) throw error;
      setError('passphrase', { message: text.wrongPassphrase });
    }
  });

  return (
    <Screen
      title={text.title}
      onBack={onBack}
      footer={<Button label={text.open} onPress={() => attempt(check)} />}
    >
      <Card list>
        <ListRow icon={FileLock} title={file.name} detail={text.chooseAnother} onPress={onChoose} />
      </Card>
      <TextField
        control={control}
        name="passphrase"
        label={useText(backupText).passphrase}
        autoFocus
        secureTextEntry={!isShown}
        onSubmitEditing={() => void attempt(check)}
      />
      <ShowPassphraseRow value={isShown} onChange={setShown} />
      {checking.sheet}
    </Screen>
  );
}
