import { requestPermission, system } from './system';

export const VideoExportPreset = { H264_960x540: 5 };
export const UIImagePickerControllerQualityType = { Medium: 1 };
export const requestCameraPermissionsAsync = () => requestPermission('camera');
export const launchCameraAsync = (options) => system.openPicker(options);
export const launchImageLibraryAsync = (options) => system.openPicker(options);

export async function getPendingResultAsync() {
  const result = system.pendingPickerResult;
  system.pendingPickerResult = null;
  return result;
}
