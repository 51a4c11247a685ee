import { RefusalError } from '@mapire/domain/errors';
import { rejectAfterTimeout } from '@mapire/domain/time';
import * as Location from 'expo-location';

const GPS_TIMEOUT_MS = 10_000;

export async function hasLocationPermission() {
  return (await Location.getForegroundPermissionsAsync()).granted;
}

/** Asks for permission if needed, and returns `{ lat, lng, accuracyMeters }`. */
export async function getCurrentPosition() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new RefusalError('location_permission_denied', 'location permission denied');

  try {
    const request = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    const { latitude, longitude, accuracy } = (await rejectAfterTimeout(request, GPS_TIMEOUT_MS))
      .coords;
    return {
      lat: latitude,
      lng: longitude,
      accuracyMeters: accuracy === null ? null : Math.round(accuracy),
    };
  } catch (error) {
    throw new RefusalError('location_unavailable', `getCurrentPositionAsync: ${error.message}`);
  }
}
