import { Directory, File, Paths } from 'expo-file-system';
import { forgetFiles } from './files';

test("exports and picked documents are forgotten, and the app's own assets stay", () => {
  const picked = new Directory(Paths.cache, 'ImageManipulator');
  picked.create();
  const files = [
    new File(picked, 'licence.jpg'),
    new File(Paths.cache, 'export.json'),
    new File(Paths.cache, 'ExponentAsset-bell.wav'),
  ];
  for (const file of files) file.write('contents');
  forgetFiles();
  expect(files.map((file) => file.exists)).toEqual([false, false, true]);
});
