import { eraseMetadataBoxes } from '@mapire/domain/chat';
import { rejectAfterTimeout } from '@mapire/domain/time';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';
import { requireCameraPermission } from './photos';

const LOAD_TIMEOUT_MS = 5000;

// Only iOS compresses. H.264 also plays on the Android phones that cannot decode its default HEVC.
const PICKER_OPTIONS = {
  mediaTypes: ['videos'],
  videoExportPreset: ImagePicker.VideoExportPreset.H264_960x540,
  videoQuality: ImagePicker.UIImagePickerControllerQualityType.Medium,
};

/** The array is empty when the user cancels. A picker can leave out the size and the duration. */
function listVideos(pickerResult) {
  return (pickerResult?.assets ?? []).map(({ uri, fileSize, duration, mimeType }) => ({
    uri,
    sizeBytes: fileSize ?? null,
    durationMs: duration ?? null,
    isQuickTime: mimeType === 'video/quicktime',
  }));
}

export async function captureVideo(maxSeconds) {
  await requireCameraPermission();
  return listVideos(
    await ImagePicker.launchCameraAsync({ ...PICKER_OPTIONS, videoMaxDuration: maxSeconds }),
  );
}

export async function pickVideo() {
  return listVideos(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
}

/** Returns the video chosen in a picker behind which Android killed the app. */
export async function recoverPendingVideo() {
  return listVideos(await ImagePicker.getPendingResultAsync());
}

/** Erases the location and camera tags of the file at `uri`, in place. */
export function eraseMetadata(uri) {
  const handle = new File(uri).open();
  try {
    eraseMetadataBoxes(handle);
  } finally {
    handle.close();
  }
}

// On iOS, a player generates no thumbnail until it has loaded its video.
function waitUntilLoaded(player) {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(`loading the video failed: ${error?.message}`));
    });
  });
}

/** Returns `{ source, width, height }`, where `source` is a native image. */
export async function extractFirstFrame(uri, maxEdgePixels) {
  const player = createVideoPlayer(uri);
  try {
    await rejectAfterTimeout(waitUntilLoaded(player), LOAD_TIMEOUT_MS);
    const maxSize = { maxWidth: maxEdgePixels, maxHeight: maxEdgePixels };
    const [frame] = await player.generateThumbnailsAsync([0], maxSize);
    return { source: frame, width: frame.width, height: frame.height };
  } finally {
    player.release();
  }
}
