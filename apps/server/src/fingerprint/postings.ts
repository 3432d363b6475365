/** A posting is one occurrence of a hash: a 24-bit track id followed by a 24-bit frame. */
export const POSTING_BYTES = 6;

const FRAME_RANGE = 2 ** 24;

export function encodePosting(trackId: number, frame: number): number {
  return trackId * FRAME_RANGE + frame;
}

/** The frame is signed, so a posting from which frames were subtracted still decodes. */
export function decodePosting(posting: number) {
  const trackId = Math.round(posting / FRAME_RANGE);
  return { trackId, frame: posting - trackId * FRAME_RANGE };
}
