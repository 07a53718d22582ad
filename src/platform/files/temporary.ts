import {
  ExternalCachesDirectoryPath,
  ExternalDirectoryPath,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { Directory, File, Paths } from 'expo-file-system';

import { OUTGOING_FOLDER } from './path';

const CACHE_FOLDERS = [OUTGOING_FOLDER, 'DocumentPicker', 'ImageManipulator', 'Print'];
const CROPPER_FOLDER = 'react-native-image-crop-picker';

/** Android's camera shots and gallery copies. A root is empty on iOS and null without external storage. */
const EXTERNAL_FOLDERS = [
  { root: ExternalDirectoryPath, name: 'Pictures' },
  { root: ExternalCachesDirectoryPath, name: 'temp' },
];

/** Every folder in which the app or one of its libraries leaves copies of the user's papers. */
export function temporaryFolders(): Directory[] {
  return [
    ...CACHE_FOLDERS.map((name) => new Directory(Paths.cache, name)),
    new Directory(`file://${TemporaryDirectoryPath}`, CROPPER_FOLDER),
    ...inboxes(),
    ...EXTERNAL_FOLDERS.flatMap(({ root, name }) => (root ? new Directory(`file://${root}`, name) : [])),
  ];
}

/** Deletes a file if it is a temporary copy: a picker can also hand out the user's own file. Never throws. */
export function discardTemporary(uri: string): void {
  try {
    const file = new File(uri);
    if (temporaryFolders().some((folder) => realUri(file).startsWith(realUri(folder)))) file.delete();
  } catch {
    // It is gone already, or the next launch sweeps it.
  }
}

export function emptyInbox(): void {
  for (const { uri } of inboxes().flatMap((inbox) => inbox.list())) discardTemporary(uri);
}

/** Where iOS puts its own copy of a picked document. */
function inboxes(): Directory[] {
  return new Directory(`file://${TemporaryDirectoryPath}`)
    .list()
    .flatMap((entry) => (entry instanceof Directory && entry.name.endsWith('-Inbox') ? entry : []));
}

/** On iOS /var is a link to /private/var, and the system hands out both spellings. */
function realUri({ uri }: Directory | File): string {
  return uri.replace('file:///private/', 'file:///');
}
