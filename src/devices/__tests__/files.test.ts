import { File } from 'expo-file-system';
import { files } from '../files';

function write(name, ...pieces) {
  const file = files.create(name);
  for (const piece of pieces) file.write(Uint8Array.from(piece));
  file.close();
  return new File(file.uri);
}

test('the pieces of a file are written one after another', async () => {
  expect([...(await write('run.fit', [1, 2], [3]).bytes())]).toEqual([1, 2, 3]);
});

test('a second export replaces the first', async () => {
  write('run.fit', [1, 2, 3]);

  expect([...(await write('run.fit', [9]).bytes())]).toEqual([9]);
});

test('a discarded file is gone', () => {
  const file = files.create('half.gpx');

  file.discard();

  expect(new File(file.uri).exists).toBe(false);
});

test('deleting all removes every export, and can be repeated', () => {
  const file = write('run.gpx', [1]);

  files.deleteAll();
  files.deleteAll();

  expect(file.exists).toBe(false);
});
