import { EventEmitter } from 'node:events';

import { useState } from 'react';
import { View } from 'react-native';

class FakeVideoPlayer {
  events = new EventEmitter();
  currentTime = 0;
  playing = false;
  status = 'readyToPlay';
  rate = 1;

  get playbackRate() {
    return this.rate;
  }

  /** As on iOS, setting the rate starts playback. */
  set playbackRate(rate) {
    this.rate = rate;
    this.play();
  }

  addListener(eventName, listener) {
    this.events.on(eventName, listener);
    return { remove: () => this.events.off(eventName, listener) };
  }

  play() {
    this.playing = true;
    this.events.emit('playingChange', { isPlaying: true });
  }

  pause() {
    this.playing = false;
    this.events.emit('playingChange', { isPlaying: false });
  }

  advanceTo(currentTime) {
    this.currentTime = currentTime;
    this.events.emit('timeUpdate', { currentTime });
  }

  failPlayback() {
    this.status = 'error';
    this.events.emit('statusChange', { status: 'error' });
  }
}

export function useVideoPlayer(source, setUpPlayer) {
  const [player] = useState(() => {
    const newPlayer = Object.assign(new FakeVideoPlayer(), { source });
    setUpPlayer(newPlayer);
    return newPlayer;
  });
  return player;
}

export function VideoView(props) {
  return <View testID="video" {...props} />;
}
