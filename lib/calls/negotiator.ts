import type { CallSignal } from '@niblick/domain';
import { Mutex } from 'async-mutex';

import type { PeerConnection } from '@/lib/device/webrtc';

type NegotiationSignal = Exclude<CallSignal, { type: 'tracks' }>;

/** Exchanges descriptions and candidates for one connection, one step at a time. */
export class Negotiator {
  private readonly mutex = new Mutex();
  private offerNumber = 0;

  constructor(
    private readonly connection: PeerConnection,
    private readonly sendSignal: (signal: NegotiationSignal) => void,
  ) {}

  /** Only the caller offers, so two offers never cross. Each offer after the first restarts ICE. */
  sendOffer(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.offerNumber += 1;
      const { sdp } = await this.connection.createOffer({ iceRestart: this.offerNumber > 1 });
      await this.sendDescription('offer', this.offerNumber, sdp);
    });
  }

  applySignal(signal: NegotiationSignal): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (signal.type === 'candidate') {
        // A candidate of a superseded negotiation is rejected, and the current one has its own.
        await this.connection.addIceCandidate(signal.candidate).catch(() => undefined);
      } else if (signal.type === 'offer') {
        await this.connection.setRemoteDescription({ type: 'offer', sdp: signal.sdp });
        const { sdp } = await this.connection.createAnswer();
        await this.sendDescription('answer', signal.offerNumber, sdp);
      } else if (signal.offerNumber === this.offerNumber) {
        await this.connection.setRemoteDescription({ type: 'answer', sdp: signal.sdp });
      }
    });
  }

  /** Setting a description starts gathering, so it is sent first to precede its candidates. */
  private sendDescription(type: 'offer' | 'answer', offerNumber: number, sdp = ''): Promise<void> {
    this.sendSignal({ type, offerNumber, sdp });
    return this.connection.setLocalDescription({ type, sdp });
  }
}
