import * as ImagePicker from 'expo-image-picker';
import { requireCameraPermission } from './photos';

// Each function returns `{ uri, sizeBytes, durationMs, isQuickTime }` in an array, which is empty
// when the user cancels. A picker can leave out the size and the duration.

// Only iOS compresses. H.264 also plays on the Android phones that cannot decode its default HEVC.
const PICKER_OPTIONS = {
  mediaTypes: ['videos'],
  videoExportPreset: ImagePicker.VideoExportPreset.H264_960x540,
  videoQuality: ImagePicker.UIImagePickerControllerQualityType.Medium,
};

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
