import { i18n } from '../../locales/i18n';
import { combineSubscriptions } from '../../utils/createEmitter';
import { createStore } from '../../utils/createStore';
import { EMPTY_SNAPSHOT } from '../../utils/guidance/snapshot';
import { showToast } from '../../utils/toast';
import { getAdapters } from '../adapterRegistry';
import { fetchRoute } from '../api/routesApi';
import { positionStore } from '../location/position';
import { connectionStore } from '../realtime/socket';
import { getServerTimeMs } from '../serverClock';
import { createPersistedStore } from '../storage/persistedStore';
import { queryClient } from '../storage/queryClient';
import { activeOrderStore } from './activeOrder';
import { createGuidanceSession } from './guidanceSession';

const TICK_INTERVAL_MS = 1000;
const LEGS_BY_STATUS = { en_route: 'pickup', on_board: 'dropoff' };
const ROUTE_KEY_PREFIX = 'tripRoute';

/** The result of `buildSnapshot`. It changes with every fix. */
export const guidanceStore = createStore(EMPTY_SNAPSHOT);

export const isMutedStore = createPersistedStore({
  key: 'isGuidanceMuted',
  version: 1,
  defaultValue: false,
});

let activeLeg = null;

// A terminal change moves the stop, which makes the cached route to it useless.
function getRouteKey(order, leg) {
  return [ROUTE_KEY_PREFIX, order.id, leg, order[leg].lat, order[leg].lng];
}

export function speakUnlessMuted(text) {
  if (!isMutedStore.getState()) getAdapters().speech.speak(text);
}

function announceFasterRoute(savedSeconds) {
  const message = i18n.t('guidance.fasterRoute', { count: Math.round(savedSeconds / 60) });
  speakUnlessMuted(message);
  showToast(message);
}

/** Caches the leg to the drop-off while there is a network, before the passenger boards. */
function prefetchDropoffRoute() {
  const order = activeOrderStore.getState();
  if (!order || order.status === 'on_board') return;
  queryClient.prefetchQuery({
    queryKey: getRouteKey(order, 'dropoff'),
    queryFn: () => fetchRoute(order.id, { leg: 'dropoff' }),
  });
}

function forwardPosition(position) {
  if (!position) return;
  const { at, accuracyMeters, ...measurements } = position;
  const fix = { ...measurements, timestampMs: Date.parse(at), accuracyMeters: accuracyMeters ?? 0 };
  activeLeg?.session.handleFix(fix);
}

function startLeg(order, leg) {
  const routeKey = getRouteKey(order, leg);
  const session = createGuidanceSession({
    cachedRoute: queryClient.getQueryData(routeKey),
    fetchRoute: (origin) => fetchRoute(order.id, { leg, ...origin }),
    getNowMs: getServerTimeMs,
    onChange: guidanceStore.setState,
    onPrompt: (prompt) => speakUnlessMuted(prompt.text),
    onFasterRoute: announceFasterRoute,
    onRoute(response) {
      queryClient.setQueryData(routeKey, response);
      prefetchDropoffRoute();
    },
  });
  const timer = setInterval(session.handleTick, TICK_INTERVAL_MS);
  activeLeg = { id: routeKey.join(), session, timer };
  forwardPosition(positionStore.getState());
}

function stopLeg() {
  if (!activeLeg) return;
  activeLeg.session.stop();
  clearInterval(activeLeg.timer);
  activeLeg = null;
  getAdapters().speech.stop();
  guidanceStore.setState(EMPTY_SNAPSHOT);
}

function handleOrderChange(order) {
  prefetchDropoffRoute();
  const leg = LEGS_BY_STATUS[order?.status];
  if (leg && getRouteKey(order, leg).join() === activeLeg?.id) return;
  stopLeg();
  if (leg) startLeg(order, leg);
  if (!order) queryClient.removeQueries({ queryKey: [ROUTE_KEY_PREFIX] });
}

export function retryGuidance() {
  activeLeg?.session.retry();
  prefetchDropoffRoute();
}

export function toggleMute() {
  isMutedStore.save(!isMutedStore.getState());
  getAdapters().speech.stop();
}

/** Guides the active order whichever screen is open. */
export function startGuidance() {
  isMutedStore.load();
  return combineSubscriptions([
    activeOrderStore.subscribe(handleOrderChange),
    positionStore.subscribe(forwardPosition),
    connectionStore.subscribe((state) => state === 'connected' && retryGuidance()),
    stopLeg,
  ]);
}
