import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDependencies } from '../../../context/DependenciesContext';

const NO_POSITION = { lat: null, lng: null, accuracyMeters: null };

/**
 * Fills the form's GPS fields. With `shouldLocateOnOpen` it starts by itself, but only when the
 * permission is already granted, so that opening the form never shows a system prompt.
 * `isPositionCurrent` is false for a position that came with a saved or copied form.
 */
export function useGpsPosition(form, shouldLocateOnOpen) {
  const { location } = useDependencies().device;
  const [status, setStatus] = useState({ isLocating: false, error: null });
  const [isPositionCurrent, setIsPositionCurrent] = useState(false);
  const activeRequest = useRef(null);

  function finishRequest({ position = NO_POSITION, error = null }) {
    activeRequest.current = null;
    Object.entries(position).forEach(([name, value]) => form.setValue(name, value));
    form.clearErrors('address');
    setStatus({ isLocating: false, error });
    setIsPositionCurrent(true);
  }

  function requestPosition() {
    setStatus({ isLocating: true, error: null });
    const request = location
      .getCurrentPosition()
      .then(
        (position) => ({ position }),
        (error) => ({ error }),
      )
      .then((outcome) => {
        if (activeRequest.current === request) finishRequest(outcome);
      });
    activeRequest.current = request;
  }

  const locateIfPermitted = useEffectEvent((hasPermission) => {
    if (shouldLocateOnOpen && hasPermission) requestPosition();
  });

  useEffect(() => {
    location.hasLocationPermission().then((hasPermission) => locateIfPermitted(hasPermission));
    return () => {
      activeRequest.current = null;
    };
  }, [location]);

  return {
    ...status,
    isPositionCurrent,
    requestPosition,
    clearPosition: () => finishRequest({}),
    waitForPosition: () => activeRequest.current,
  };
}
