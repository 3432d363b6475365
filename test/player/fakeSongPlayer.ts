import { createAudioElementPlayer } from '@dev/player/audioElementPlayer.ts';

/** An audio element whose clock a test moves. Every URI plays, except those in `missingUris`. */
class FakeAudioElement extends EventTarget {
  HAVE_FUTURE_DATA = 3;
  readyState = 0;
  currentTime = 0;
  paused = true;
  loop = false;
  ended = false;
  error = null;
  missingUris = new Set();
  loadedUris = [];

  get src() {
    return this.loadedUris.at(-1);
  }

  set src(uri) {
    this.loadedUris.push(uri);
    this.error = this.missingUris.has(uri) ? new Error(`"${uri}" is missing`) : null;
    this.readyState = this.error ? 0 : this.HAVE_FUTURE_DATA;
    Object.assign(this, { currentTime: 0, paused: true, ended: false });
    if (this.error) this.dispatchEvent(new Event('error'));
  }

  async play() {
    this.paused = false;
    if (!this.error) this.dispatchEvent(new Event('playing'));
  }

  pause() {
    this.paused = true;
  }

  advanceTo(positionMs) {
    this.currentTime = positionMs / 1000;
    this.dispatchEvent(new Event('timeupdate'));
  }

  finishTrack() {
    if (this.paused) return;
    if (this.loop) return this.advanceTo(0);
    Object.assign(this, { paused: true, ended: true });
    this.dispatchEvent(new Event('ended'));
  }

  getAudibleUri() {
    return this.paused || this.error ? null : this.src;
  }
}

export function createFakeSongPlayer(audioPlatform) {
  const element = new FakeAudioElement();
  return { ...createAudioElementPlayer(element, audioPlatform), element };
}
