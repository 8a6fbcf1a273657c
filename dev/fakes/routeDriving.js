import { createStoredValue } from '../../src/services/storage/deviceStorage';
import { activeOrderStore } from '../../src/services/trip/activeOrder';
import { guidanceStore } from '../../src/services/trip/guidance';
import { measureDistance, measureHeading, translatePoint } from '../../src/utils/guidance/geometry';
import { getPoseAtOffset } from '../../src/utils/guidance/progress';

const CRUISING_SPEED_MPS = 75;
const TURNING_SPEED_MPS = 25;
const BRAKING_METERS = 400;
const ON_ROUTE_METERS = 60;
const MAX_STEP_SECONDS = 5;

const storedPosition = createStoredValue({ key: 'fake.position', version: 1, defaultValue: null });

/** Returns the next position, with the `offsetMeters` along the route that it has reached. */
function calculateNextPosition(position, { route, offsetMeters }, speedMps, elapsedSeconds) {
  const stepMeters = speedMps * elapsedSeconds;
  const routePose = getPoseAtOffset(route, offsetMeters);
  const gapMeters = measureDistance(position, routePose);
  if (gapMeters > ON_ROUTE_METERS + stepMeters) {
    const heading = measureHeading(position, routePose);
    return { ...translatePoint(position, stepMeters, heading), heading, speedMps, offsetMeters };
  }
  const nextMeters = Math.min(offsetMeters + stepMeters, route.distanceMeters);
  const isAtEnd = route.distanceMeters - offsetMeters < 1;
  const pose = getPoseAtOffset(route, nextMeters);
  return { ...pose, speedMps: isAtEnd ? 0 : speedMps, offsetMeters: nextMeters };
}

/**
 * Makes the location fake drive along whichever route the app is guiding, at about three times a
 * real vehicle's speed. A reload during a trip resumes from the same position.
 */
export function startRouteDriving(location) {
  let speedFactor = 1;
  let movedAtMs = Date.now();
  // Guidance's offset stands still while it rejects a fix, so the vehicle keeps its own.
  const drivenMetersByRoute = new WeakMap();

  location.setMotion((position) => {
    const elapsedSeconds = Math.min((Date.now() - movedAtMs) / 1000, MAX_STEP_SECONDS);
    movedAtMs = Date.now();
    if (speedFactor === 0) return position;
    const snapshot = guidanceStore.getState();
    if (!snapshot.route) return { ...position, speedMps: 0 };

    const isBraking = snapshot.progress.metersToManeuver < BRAKING_METERS;
    const speedMps = (isBraking ? TURNING_SPEED_MPS : CRUISING_SPEED_MPS) * speedFactor;
    const { route } = snapshot;
    const startMeters = Math.max(snapshot.offsetMeters, drivenMetersByRoute.get(route) ?? 0);
    const { offsetMeters, ...nextPosition } = calculateNextPosition(
      position,
      { route, offsetMeters: startMeters },
      speedMps,
      elapsedSeconds,
    );
    drivenMetersByRoute.set(route, offsetMeters);
    storedPosition.write({ lat: nextPosition.lat, lng: nextPosition.lng });
    return { ...position, ...nextPosition };
  });

  storedPosition.read().then((position) => position && location.setPosition(position));
  activeOrderStore.subscribe((order) => order || storedPosition.remove());

  return {
    /** 0 stops the vehicle, which leaves it to `location.setPosition`. */
    setSpeedFactor(value) {
      speedFactor = value;
    },
  };
}
