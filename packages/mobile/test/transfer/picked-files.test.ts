import { Directory, Paths } from 'expo-file-system';
import { removeAccountFiles } from '@/lib/account-files';
import { phone } from '../send/native-files';

jest.mock('expo-file-system', () => jest.requireActual('../send/native-files').fileSystem);

it('wipes the picker’s copy of an imported file with the account’s files', () => {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  folder.create();
  phone.files.set(`${folder.uri}/clients.csv`, Buffer.from('Name\nMme Dupont'));

  removeAccountFiles('ana');
  expect(phone.files.size).toBe(0);
});
