import { expect, type Page } from '@playwright/test';

import type { TestUser } from './api';
import { pressButton } from './elements';
import type { OpenApp } from './fixtures';
import { createMutualFollowers, openProfile } from './social';

declare global {
  interface Window {
    peerConnections: RTCPeerConnection[];
    capturedTracks: MediaStreamTrack[];
    sockets: WebSocket[];
  }
}

/** Records the page's peer connections, captured tracks and sockets. Pass it as `beforeLoad`. */
export async function recordCallObjects(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.peerConnections = [];
    window.capturedTracks = [];
    window.sockets = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super(configuration);
        window.peerConnections.push(this);
      }
    };
    window.WebSocket = class extends WebSocket {
      constructor(url: string | URL) {
        super(url);
        window.sockets.push(this);
      }
    };
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      window.capturedTracks.push(...stream.getTracks());
      return stream;
    };
  });
}

/** Opens the apps of two mutual followers, each on Home. */
export async function openFriendApps(openApp: OpenApp, beforeLoad = recordCallObjects) {
  const { alex, robin } = await createMutualFollowers();
  const alexPage = await openApp(alex, { beforeLoad });
  const robinPage = await openApp(robin, { beforeLoad });
  return { alex, robin, alexPage, robinPage };
}

/** Starts on a tab. */
export async function callFromProfile(page: Page, callee: TestUser): Promise<void> {
  await openProfile(page, callee);
  await pressButton(page, 'Video call');
}

export async function acceptCall(calleePage: Page, callerPage: Page): Promise<void> {
  await pressButton(calleePage, 'Accept');
  await expect(calleePage.getByRole('timer')).toBeVisible();
  await expect(callerPage.getByRole('timer')).toBeVisible();
}

/** Alex calls Robin, who accepts. */
export async function createActiveCall(openApp: OpenApp) {
  const apps = await openFriendApps(openApp);
  await callFromProfile(apps.alexPage, apps.robin);
  await acceptCall(apps.robinPage, apps.alexPage);
  return apps;
}

/** Returns what the page's first peer connection has received, and the route that it uses. */
export function getCallStats(page: Page) {
  return page.evaluate(async () => {
    const report = await window.peerConnections[0].getStats();
    const entries = [...report.values()];
    const inboundEntries = entries.filter(({ type }) => type === 'inbound-rtp');
    const transport = entries.find(({ type }) => type === 'transport');
    const candidatePair = report.get(transport?.selectedCandidatePairId);
    return {
      decodedFrameCount: inboundEntries.find(({ kind }) => kind === 'video')?.framesDecoded ?? 0,
      audioEnergy: inboundEntries.find(({ kind }) => kind === 'audio')?.totalAudioEnergy ?? 0,
      localCandidateType: report.get(candidatePair?.localCandidateId)?.candidateType,
      iceUsernameFragment: transport?.iceLocalUsernameFragment,
    };
  });
}

/** Waits until each page decodes further video frames and plays further sound. */
export async function waitForDecodedMedia(...pages: Page[]): Promise<void> {
  for (const page of pages) {
    const initialStats = await getCallStats(page);
    for (const counter of ['decodedFrameCount', 'audioEnergy'] as const) {
      await expect
        .poll(async () => (await getCallStats(page))[counter], { message: counter })
        .toBeGreaterThan(initialStats[counter]);
    }
  }
}

export function countLiveTracks(page: Page): Promise<number> {
  return page.evaluate(
    () => window.capturedTracks.filter((track) => track.readyState === 'live').length,
  );
}
