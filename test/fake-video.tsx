import type { VideoPlayerStatus, VideoViewProps } from 'expo-video';
import { EventEmitter } from 'node:events';
import { Component } from 'react';

/** Stands in for expo-video's VideoPlayer. It loads nothing until a test emits a status. */
export class FakeVideoPlayer {
  static instances: FakeVideoPlayer[] = [];

  readonly url: string;
  currentTime = 0;
  playing = false;
  isReleased = false;
  private readonly emitter = new EventEmitter();

  constructor(url: string) {
    this.url = url;
    FakeVideoPlayer.instances.push(this);
  }

  addListener(eventName: string, listener: (payload: unknown) => void) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  replay() {
    this.emitTime(0);
    this.play();
  }

  release() {
    this.playing = false;
    this.isReleased = true;
  }

  emitStatus(status: VideoPlayerStatus) {
    this.emitter.emit('statusChange', { status });
  }

  emitTime(currentTime: number) {
    this.currentTime = currentTime;
    this.emitter.emit('timeUpdate', { currentTime });
  }

  emitEnd() {
    this.emitter.emit('playToEnd');
    this.pause();
  }

  private setPlaying(isPlaying: boolean) {
    if (this.isReleased) throw new Error(`The player of ${this.url} was already released`);
    this.playing = isPlaying;
    this.emitter.emit('playingChange', { isPlaying });
  }
}

export class FakeVideoView extends Component<VideoViewProps> {
  static mountedViews: FakeVideoView[] = [];

  presentation: 'inline' | 'fullscreen' | 'picture_in_picture' = 'inline';

  override componentDidMount() {
    FakeVideoView.mountedViews.push(this);
  }

  override componentWillUnmount() {
    FakeVideoView.mountedViews = FakeVideoView.mountedViews.filter((view) => view !== this);
  }

  async enterFullscreen() {
    this.presentation = 'fullscreen';
    this.props.onFullscreenEnter?.();
  }

  async exitFullscreen() {
    this.presentation = 'inline';
    this.props.onFullscreenExit?.();
  }

  async startPictureInPicture() {
    this.presentation = 'picture_in_picture';
    this.props.onPictureInPictureStart?.();
  }

  async stopPictureInPicture() {
    this.presentation = 'inline';
    this.props.onPictureInPictureStop?.();
  }

  override render() {
    return null;
  }
}

export const fakeVideoModule = {
  createVideoPlayer: (url: string) => new FakeVideoPlayer(url),
  VideoView: FakeVideoView,
};
