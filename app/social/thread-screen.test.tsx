import { type Message, sendMessageRequestSchema } from '@niblick/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/lib/navigation/routes';
import { buildErrorResponse } from '@/test/fake-server';
import { FAKE_CONNECTION_ID } from '@/test/fake-web-socket';
import { navigateTo, renderApp } from '@/test/render-app';
import {
  buildMessage,
  buildThread,
  emitServerEvent,
  setListResponse,
  setResponse,
  THREAD_ID,
} from '@/test/social';

const THREAD_ROUTE = `GET /threads/${THREAD_ID}`;
const MESSAGES_ROUTE = `GET /threads/${THREAD_ID}/messages`;
const SEND_ROUTE = `POST /threads/${THREAD_ID}/messages`;
const READ_ROUTE = `POST /threads/${THREAD_ID}/read`;

async function renderThread(message: Message = buildMessage()) {
  const app = await renderApp();
  setResponse(app.server, THREAD_ROUTE, buildThread());
  setListResponse(app.server, MESSAGES_ROUTE, [message]);
  setResponse(app.server, READ_ROUTE, {});
  await navigateTo('Thread', { threadId: THREAD_ID });
  await screen.findByText('Good game');
  return app;
}

function submitMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Write a message'), text);
  fireEvent.press(screen.getByLabelText('Send message'));
}

describe('sending', () => {
  it('shows a message before the server answers', async () => {
    const { server } = await renderThread();
    server.setRoute(SEND_ROUTE, async () => {
      await screen.findByText('Sending…');
      return buildErrorResponse(500, 'internal_error');
    });

    submitMessage('Friday?');

    expect(await screen.findByLabelText('You: Friday?')).toBeOnTheScreen();
    await screen.findByText('Not sent. Try again');
  });

  it('retries with the same ID', async () => {
    const { server } = await renderThread();
    server.setRoute(SEND_ROUTE, () => buildErrorResponse(500, 'internal_error'));
    submitMessage('Friday?');

    fireEvent.press(await screen.findByText('Not sent. Try again'));

    await waitFor(() => expect(server.getRequests(SEND_ROUTE)).toHaveLength(2));
    const [firstRequest, secondRequest] = server.getRequests(SEND_ROUTE);
    expect(secondRequest?.body).toEqual(firstRequest?.body);
  });

  it('hides the error toast on a retry', async () => {
    const { server } = await renderThread();
    server.setRoute(SEND_ROUTE, () => buildErrorResponse(500, 'internal_error'));
    submitMessage('Friday?');
    await screen.findByText('Message not sent');

    fireEvent.press(await screen.findByText('Not sent. Try again'));

    expect(screen.queryByText('Message not sent')).not.toBeOnTheScreen();
    await screen.findByText('Not sent. Try again');
  });

  it('shows a message once when the server stored it and then failed', async () => {
    const { server, credentials } = await renderThread();
    server.setRoute(SEND_ROUTE, ({ body }) => {
      const request = sendMessageRequestSchema.parse(body);
      const message = buildMessage({ ...request, senderId: credentials.profile.id, readAt: null });
      setListResponse(server, MESSAGES_ROUTE, [message]);
      return buildErrorResponse(500, 'internal_error');
    });

    submitMessage('Friday?');

    await screen.findByText(/· Sent$/);
    expect(screen.getAllByLabelText('You: Friday?')).toHaveLength(1);
  });

  it('refuses a message over 2,000 characters', async () => {
    await renderThread();

    fireEvent.changeText(screen.getByLabelText('Write a message'), 'a'.repeat(2001));

    expect(screen.getByText('Use 2000 characters or fewer')).toBeOnTheScreen();
    expect(screen.getByLabelText('Send message')).toBeDisabled();
  });

  it('keeps the text in the composer until the message is written to the device', async () => {
    const { server } = await renderThread();
    server.isReachable = false;
    fireEvent.changeText(screen.getByLabelText('Write a message'), 'Friday?');
    jest.mocked(AsyncStorage.setItem).mockReturnValueOnce(new Promise(() => undefined));

    fireEvent.press(screen.getByLabelText('Send message'));

    await screen.findByText('Sends when you have a signal');
    expect(screen.getByDisplayValue('Friday?')).toBeOnTheScreen();
  });

  it('warns when the message cannot be written to the device', async () => {
    const { server } = await renderThread();
    server.isReachable = false;
    fireEvent.changeText(screen.getByLabelText('Write a message'), 'Friday?');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

    fireEvent.press(screen.getByLabelText('Send message'));

    expect(await screen.findByText(/Keep Niblick open until it’s sent/)).toBeOnTheScreen();
  });

  it('sends the messages written offline in order when the server returns', async () => {
    const { server } = await renderThread();
    server.setRoute(SEND_ROUTE, ({ body }) => ({
      status: 201,
      body: buildMessage(sendMessageRequestSchema.parse(body)),
    }));
    server.isReachable = false;
    submitMessage('Friday?');
    await screen.findByText('Sends when you have a signal');
    submitMessage('Or Saturday');

    server.isReachable = true;
    await emitServerEvent({ type: 'connection:ready', connectionId: FAKE_CONNECTION_ID });

    await waitFor(() =>
      expect(server.getRequests(SEND_ROUTE)).toMatchObject([
        { body: { text: 'Friday?' } },
        { body: { text: 'Or Saturday' } },
      ]),
    );
  });

  it('keeps a draft after leaving the screen', async () => {
    await renderThread();
    fireEvent.changeText(screen.getByLabelText('Write a message'), 'Fri');

    await act(async () => navigationRef.goBack());
    await navigateTo('Thread', { threadId: THREAD_ID });

    expect(await screen.findByDisplayValue('Fri')).toBeOnTheScreen();
  });

  it('shows a draft in the list of threads', async () => {
    const { server } = await renderThread();
    setListResponse(server, 'GET /threads', [buildThread()]);
    fireEvent.changeText(screen.getByLabelText('Write a message'), 'Fri');

    await navigateTo('Tabs', { screen: 'Social' });

    expect(await screen.findByText('Draft: Fri')).toBeOnTheScreen();
  });
});

describe('receiving', () => {
  it('marks an unread message as read', async () => {
    const message = buildMessage({ readAt: null });

    const { server } = await renderThread(message);

    await waitFor(() =>
      expect(server.getRequests(READ_ROUTE)).toMatchObject([{ body: { messageId: message.id } }]),
    );
  });

  it('leaves a message unread while another screen covers the thread', async () => {
    const { server } = await renderThread();
    await navigateTo('ProfileSearch');

    await emitServerEvent({
      type: 'message:new',
      message: buildMessage({ text: 'Friday?', readAt: null }),
    });

    await screen.findByText('Friday?', { includeHiddenElements: true });
    expect(server.getRequests(READ_ROUTE)).toEqual([]);
  });

  it('fetches missed messages after a reconnect', async () => {
    const { server } = await renderThread();
    setListResponse(server, MESSAGES_ROUTE, [buildMessage({ text: 'Still there?' })]);

    await emitServerEvent({ type: 'connection:ready', connectionId: FAKE_CONNECTION_ID });

    expect(await screen.findByText('Still there?')).toBeOnTheScreen();
  });

  it('replaces the text of a message that a moderator hides', async () => {
    const message = buildMessage();
    await renderThread(message);

    await emitServerEvent({ type: 'message:hidden', threadId: THREAD_ID, messageId: message.id });

    expect(await screen.findByText('Removed by a moderator')).toBeOnTheScreen();
    expect(screen.queryByText('Good game')).not.toBeOnTheScreen();
  });

  it('shows no push for the open thread', async () => {
    await renderThread();

    await emitServerEvent({
      type: 'notification',
      title: 'Robin',
      body: 'Friday?',
      link: { type: 'thread', id: THREAD_ID },
    });

    expect(screen.queryByText('Friday?')).not.toBeOnTheScreen();
  });

  it('drops the cached messages when the thread returns 404', async () => {
    const { server } = await renderThread();
    server.setRoute(THREAD_ROUTE, () => buildErrorResponse(404, 'not_found'));

    await emitServerEvent({ type: 'connection:resync' });

    expect(await screen.findByText('This conversation is no longer available')).toBeOnTheScreen();
    expect(screen.queryByText('Good game')).not.toBeOnTheScreen();
  });
});
