import type { Page } from '@playwright/test';
import { subMinutes } from 'date-fns';

import { createIceConfiguration } from '../../server/src/calls/ice-configuration';
import { expect, PREVIEW_URL, test } from '../support';
import { createActiveCall, waitForDecodedMedia, getCallStats } from '../support/calls';

// global-setup.ts sets these variables.
const TURN_URL = process.env.TURN_URLS ?? '';
const TURN_SECRET = process.env.TURN_SECRET ?? '';
const RELAY_PID = Number(process.env.E2E_RELAY_PID);

/** Asks the relay for an allocation, with credentials that `turnSecret` signed at `issuedAt`. */
async function gatherRelayCandidates(page: Page, turnSecret: string, issuedAt: Date) {
  const settings = { turnUrls: [TURN_URL], turnSecret, iceTransportPolicy: 'relay' as const };
  await page.goto(PREVIEW_URL);
  return page.evaluate(
    async (configuration) => {
      const connection = new RTCPeerConnection(configuration);
      const candidateTypes = new Set<string | null>();
      const errorCodes: number[] = [];
      connection.onicecandidateerror = ({ errorCode }) => errorCodes.push(errorCode);
      connection.addTransceiver('audio');
      await new Promise<void>((resolve) => {
        connection.onicecandidate = ({ candidate }) =>
          candidate ? candidateTypes.add(candidate.type) : resolve();
        void connection.setLocalDescription();
      });
      connection.close();
      return { candidateTypes: [...candidateTypes], errorCodes };
    },
    createIceConfiguration(settings, 'test-room', issuedAt),
  );
}

test('a relay-only call carries video and sound both ways', async ({ openApp }) => {
  const { alexPage, robinPage } = await createActiveCall(openApp);

  await waitForDecodedMedia(alexPage, robinPage);
  expect((await getCallStats(alexPage)).localCandidateType).toBe('relay');
  expect((await getCallStats(robinPage)).localCandidateType).toBe('relay');
});

test('a call reconnects after the relay stops forwarding for a time', async ({ openApp }) => {
  const { alexPage, robinPage } = await createActiveCall(openApp);

  process.kill(RELAY_PID, 'SIGSTOP');
  try {
    await expect(alexPage.getByText('Reconnecting…')).toBeVisible();
  } finally {
    process.kill(RELAY_PID, 'SIGCONT');
  }

  await expect(alexPage.getByRole('timer')).toBeVisible();
  await waitForDecodedMedia(alexPage, robinPage);
});

test('the relay accepts credentials issued nine minutes ago', async ({ page }) => {
  const result = await gatherRelayCandidates(page, TURN_SECRET, subMinutes(new Date(), 9));

  expect(result.candidateTypes).toEqual(['relay']);
});

test('the relay refuses credentials issued eleven minutes ago', async ({ page }) => {
  const result = await gatherRelayCandidates(page, TURN_SECRET, subMinutes(new Date(), 11));

  expect(result).toEqual({ candidateTypes: [], errorCodes: expect.arrayContaining([401]) });
});

test('the relay refuses credentials signed with another secret', async ({ page }) => {
  const result = await gatherRelayCandidates(page, 'another-secret', new Date());

  expect(result).toEqual({ candidateTypes: [], errorCodes: expect.arrayContaining([401]) });
});
