import { Directory, Paths } from 'expo-file-system';

/** The system may clear `temporary` files when it needs the space. */
type Lifetime = 'kept' | 'temporary';

function folderOf(profileId: string, lifetime: Lifetime): Directory {
  return new Directory(lifetime === 'kept' ? Paths.document : Paths.cache, 'accounts', profileId);
}

/** Where an account's files go on the phone, so that signing out can wipe them. */
export function accountFolder(profileId: string, lifetime: Lifetime): Directory {
  const folder = folderOf(profileId, lifetime);
  folder.create({ intermediates: true, idempotent: true });
  return folder;
}

/** Where Expo's modules leave their copies of a chosen CSV file or logo, under the cache. */
const PICKER_FOLDERS = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

export function removeAccountFiles(profileId: string): void {
  const picked = PICKER_FOLDERS.map((name) => new Directory(Paths.cache, name));
  for (const folder of [folderOf(profileId, 'kept'), folderOf(profileId, 'temporary'), ...picked])
    if (folder.exists) folder.delete();
}
