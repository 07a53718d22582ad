import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';

import { captureText } from '@/i18n/capture';
import { common } from '@/i18n/common';
import { useText } from '@/i18n/language';
import { Button } from '@/ui/button';
import { Menu } from '@/ui/menu';

import { useApp } from '../shell/use-app';
import { useAddFiles } from './use-add-files';
import { usePick } from './use-pick';

/** A phone keeps photos and PDFs in different places. A browser has one dialog for both. */
export function ImportButton(): ReactNode {
  const { picker } = useApp().platform;
  const text = useText(captureText);
  const { loading } = useText(common);
  const pick = usePick();
  const addFiles = useAddFiles();
  const [isChoosing, setChoosing] = useState(false);

  const fromPhotos = async () => addFiles((await pick(() => picker.pickPhotos({ loading }))) ?? []);
  const fromFiles = async () => addFiles((await pick(() => picker.pickFiles('papers'))) ?? []);

  return (
    <>
      <Button
        grow
        kind="secondary"
        icon={Images}
        label={text.import}
        onPress={picker.phone ? () => setChoosing(true) : fromFiles}
      />
      {isChoosing && (
        <Menu
          title={text.import}
          onClose={() => setChoosing(false)}
          items={[
            { ...text.fromPhotos, icon: Images, onPress: fromPhotos },
            { ...text.fromFiles, icon: FileText, onPress: fromFiles },
          ]}
        />
      )}
    </>
  );
}
