import type { TrackDetails } from '@tactwell/core/api';

export interface DemoTrack extends TrackDetails {
  seed: number;
}

/** The catalog holds this much of each tune, from its beginning. */
export const DEMO_TRACK_DURATION_SECONDS = 60;

export const DEMO_TRACK_WITH_ALL_LINKS: DemoTrack = {
  seed: 1,
  title: 'Paper Lanterns',
  artist: 'The Tide Clocks',
  album: 'Slack Water',
  links: {
    appleMusic: 'https://music.apple.com/search?term=Paper+Lanterns',
    shazam: 'https://www.shazam.com/',
    youtube: 'https://www.youtube.com/results?search_query=Paper+Lanterns',
  },
};

export const DEMO_TRACK_WITH_VIDEO_LINK: DemoTrack = {
  seed: 2,
  title: 'Last Tram Home',
  artist: 'Odile Marsh',
  album: 'Terminus',
  links: { youtube: 'https://www.youtube.com/results?search_query=Last+Tram+Home' },
};

const DEMO_TRACK_WITHOUT_LINKS: DemoTrack = {
  seed: 3,
  title: 'Kitchen Radio',
  artist: 'North Stairs',
  links: {},
};

export const DEMO_TRACKS = [
  DEMO_TRACK_WITH_ALL_LINKS,
  DEMO_TRACK_WITH_VIDEO_LINK,
  DEMO_TRACK_WITHOUT_LINKS,
];

/** The seed of a tune that the demo catalog does not hold. */
export const UNKNOWN_TUNE_SEED = 99;
