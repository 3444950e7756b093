import { createUploader } from '../uploader';

const ADDRESS = 'http://localhost/events';
const events = [{ id: 1, installId: 'install', at: 0, event: { name: 'runShared', kind: 'gpx' } }];
const answerWith = (response) => (globalThis.fetch = jest.fn(async () => response));

test.each([undefined, ''])('with the address %j there is no uploader', (address) => {
  expect(createUploader(address)).toBeNull();
});

test('events are posted to the address as JSON', async () => {
  const fetch = answerWith({ ok: true });

  await createUploader(ADDRESS).upload(events);

  expect(fetch).toHaveBeenCalledWith(
    ADDRESS,
    expect.objectContaining({ method: 'POST', body: JSON.stringify({ events }) }),
  );
});

test('a refusal rejects, so that the queue is kept', async () => {
  answerWith({ ok: false, status: 503 });

  await expect(createUploader(ADDRESS).upload(events)).rejects.toThrow('503');
});
