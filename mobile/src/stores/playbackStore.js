const MAX_POSITION_COUNT = 100;

export const playbackStore = {
  name: 'playback',
  scope: 'user',
  version: 1,
  initialState: {
    /** Where each unfinished video stopped, as `{ videoId, seconds }`, most recent first. */
    positions: [],
    lessonPlaybackRate: 1,
  },
};

export function getPositionSeconds({ positions }, videoId) {
  return positions.find((position) => position.videoId === videoId)?.seconds ?? 0;
}

export function removePosition({ positions }, videoId) {
  return { positions: positions.filter((position) => position.videoId !== videoId) };
}

export function upsertPosition(state, videoId, seconds) {
  const positions = [{ videoId, seconds }, ...removePosition(state, videoId).positions];
  return { positions: positions.slice(0, MAX_POSITION_COUNT) };
}
