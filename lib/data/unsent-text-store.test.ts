import { eraseUnsentText, openUnsentTextStore } from '@/lib/data/unsent-text-store';

async function openStoreWithDraft(profileId: string) {
  const store = await openUnsentTextStore(profileId);
  store.setDraft('thread', ' See you at 8:40 ');
  return store;
}

async function readStoredState(profileId: string) {
  const store = await openUnsentTextStore(profileId);
  return store.state.getState();
}

it('restores a draft', async () => {
  await openStoreWithDraft('alex');

  expect((await readStoredState('alex')).drafts).toEqual({ thread: ' See you at 8:40 ' });
});

it('has replaced the stored draft with a message when queueDraft resolves', async () => {
  const store = await openStoreWithDraft('robin');

  await store.queueDraft('thread');

  expect(await readStoredState('robin')).toEqual({
    drafts: {},
    messages: [
      { id: expect.any(String), threadId: 'thread', text: 'See you at 8:40', status: 'queued' },
    ],
  });
});

it('queues a draft once when queueDraft is called twice', async () => {
  const store = await openStoreWithDraft('sam');

  await Promise.all([store.queueDraft('thread'), store.queueDraft('thread')]);

  expect(store.state.getState().messages).toHaveLength(1);
});

it('shows one account nothing of another’s', async () => {
  await openStoreWithDraft('jo');

  expect((await readStoredState('kit')).drafts).toEqual({});
});

it('restores nothing after it is erased', async () => {
  await openStoreWithDraft('dana');

  await eraseUnsentText('dana');

  expect((await readStoredState('dana')).drafts).toEqual({});
});

it('writes nothing after it is closed', async () => {
  const store = await openUnsentTextStore('lee');
  store.close();

  store.setDraft('thread', 'See you at 8:40');

  expect((await readStoredState('lee')).drafts).toEqual({});
});
