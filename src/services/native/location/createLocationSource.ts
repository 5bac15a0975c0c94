import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { checkMultiple, PERMISSIONS, requestMultiple } from 'react-native-permissions';
import type { LocationSource } from '../../LocationSource';
import { createPermission } from '../createPermission';
import { requestFix } from './requestFix';

/** An older fix may predate a journey. */
const MAXIMUM_FIX_AGE_MS = 120_000;

export function createLocationSource(): LocationSource {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  const permissionIds =
    Platform.OS === 'android'
      ? [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION, PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]
      : [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE];
  const permission = createPermission(
    async () => Object.values(await checkMultiple(permissionIds)),
    async () => Object.values(await requestMultiple(permissionIds)),
  );

  return {
    getPermissionState: permission.getState,
    requestPermission: permission.request,
    async getCurrentPosition(timeoutMs) {
      const state = await permission.getState();
      if (state !== 'granted') {
        throw new Error(`Location permission is ${state}`);
      }
      const { coords } = await requestFix(timeoutMs, MAXIMUM_FIX_AGE_MS);
      return { lat: coords.latitude, lon: coords.longitude };
    },
  };
}
