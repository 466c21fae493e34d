import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorMessage } from '../../components/feedback';
import { useIsScreenVisible } from '../../hooks/useReadState';
import { getAdapters, PermissionDeniedError } from '../../platform/adapters';
import type { Coordinates, LocationPermission } from '../../platform/map';

/** The position stays in component state, out of the query cache, so that it is never stored. */
export function useUserPosition() {
  const { t } = useTranslation();
  const isVisible = useIsScreenVisible();
  const [permission, setPermission] = useState<LocationPermission>();
  const [wasRefused, setWasRefused] = useState(false);
  const [isLocating, setIsLocating] = useState(false);
  const [position, setPosition] = useState<Coordinates>();

  // Checked again when the user returns from the system's settings.
  useEffect(() => {
    if (isVisible) void getAdapters().map.getLocationPermission().then(setPermission);
  }, [isVisible]);

  async function locateUser() {
    setIsLocating(true);
    try {
      const coordinates = await getAdapters().map.readPosition();
      setPosition(coordinates);
      return coordinates;
    } catch (error) {
      if (error instanceof PermissionDeniedError) setWasRefused(true);
      else showErrorMessage(t('campMap.positionFailed'));
      return undefined;
    } finally {
      setIsLocating(false);
    }
  }

  return {
    position: isVisible ? position : undefined,
    isDenied: permission === 'blocked' || (wasRefused && permission !== 'granted'),
    isLocating,
    locateUser,
  };
}
