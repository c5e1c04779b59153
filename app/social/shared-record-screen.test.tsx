import type { BoardPost } from '@niblick/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '@/test/fake-server';
import { navigateTo, renderApp } from '@/test/render-app';
import { buildPost, buildSharedPractice, setResponse } from '@/test/social';

const record = buildSharedPractice();
const RECORD_PATH = `/records/practice/${record.id}`;
const POST_ROUTE = `POST ${RECORD_PATH}/posts`;

async function renderRecord(posts: BoardPost[] = []) {
  const app = await renderApp();
  setResponse(app.server, `GET ${RECORD_PATH}`, record);
  setResponse(app.server, `GET ${RECORD_PATH}/posts`, {
    items: posts,
    nextCursor: null,
    postCount: posts.length,
  });
  app.server.setRoute(POST_ROUTE, () => buildErrorResponse(500, 'internal_error'));
  await navigateTo('SharedRecord', { type: 'practice', id: record.id });
  await screen.findByText('Ladder drill');
  return app;
}

async function submitFailingPost(text: string) {
  fireEvent.changeText(screen.getByLabelText('Add a comment'), text);
  fireEvent.press(screen.getByLabelText('Post comment'));
  await screen.findByText('Something went wrong. Please try again.');
}

it('lists the posts oldest first', async () => {
  await renderRecord([buildPost({ text: 'Newer post' }), buildPost({ text: 'Older post' })]);

  const [firstPost] = await screen.findAllByText(/(Newer|Older) post/);

  expect(firstPost).toHaveTextContent('Older post');
});

it('offers no Remove on a post that the user cannot remove', async () => {
  await renderRecord([buildPost({ canRemove: false })]);

  fireEvent.press(await screen.findByLabelText('Options for the post by Robin'));

  expect(await screen.findByText('Report post')).toBeOnTheScreen();
  expect(screen.queryByText('Remove post')).not.toBeOnTheScreen();
});

it('keeps the text of a failed post', async () => {
  await renderRecord();

  await submitFailingPost('Well played');

  expect(screen.getByDisplayValue('Well played')).toBeOnTheScreen();
});

it('retries a failed post with the same ID', async () => {
  const { server } = await renderRecord();
  await submitFailingPost('Well played');

  fireEvent.press(screen.getByLabelText('Post comment'));

  await waitFor(() => expect(server.getRequests(POST_ROUTE)).toHaveLength(2));
  const [firstRequest, secondRequest] = server.getRequests(POST_ROUTE);
  expect(secondRequest?.body).toEqual(firstRequest?.body);
});
