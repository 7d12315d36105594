import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/lib/emitter';
import {
  advanceProgress,
  getGuidanceStep,
  getReliableHeading,
  type GuidanceStep,
  isOffRoute,
  MAX_GUIDANCE_ACCURACY_METERS,
  type RouteProgress,
  startProgress,
} from '@/models/navigation/guidance/route-progress';
import type { Route } from '@/models/navigation/routing/route';
import { isFixStale, type LocationFix } from '@/models/operations/location-fix';
import type { Operation } from '@/models/operations/operation';
import type { BackgroundService } from '@/services/service-context';

import { findRoute } from './find-route';
import type { NavigationContext } from './navigation-context';

export type GuidanceFailure = 'noPermission' | 'noPack' | 'noRoute';
export type GuidanceStatus = 'idle' | 'locating' | 'calculating' | 'guiding' | 'rerouting' | GuidanceFailure;

interface ActiveGuidance {
  route: Route;
  progress: RouteProgress;
  step: GuidanceStep;
  /** The last fix that was accurate enough for guidance. */
  fix: LocationFix;
}

export interface GuidanceState {
  status: GuidanceStatus;
  /** Set while `status` is "guiding" or "rerouting". */
  guidance: ActiveGuidance | null;
}

export interface GuidanceService extends BackgroundService {
  store: StoreApi<GuidanceState>;
}

const RETRY_INTERVAL_MS = 15_000;

export function isGuidanceFailure(status: GuidanceStatus): status is GuidanceFailure {
  return status === 'noPermission' || status === 'noPack' || status === 'noRoute';
}

/** Guides to the scene of the active operation for as long as it is en route. */
export function createGuidanceService(context: NavigationContext): GuidanceService {
  const { activeStore, position } = context.operations;
  const store = createStore<GuidanceState>(() => ({ status: 'idle', guidance: null }));
  let operation: Operation | null = null;
  /** Identifies the calculation whose result is awaited. */
  let pendingRequest: object | null = null;
  let lastRequestMs = 0;
  let subscriptions: Unsubscribe[] = [];

  function publishProgress(route: Route, progress: RouteProgress, fix: LocationFix): void {
    const status = isOffRoute(progress) ? 'rerouting' : 'guiding';
    store.setState({ status, guidance: { route, progress, step: getGuidanceStep(route, progress), fix } });
  }

  async function requestRoute({ address }: Operation, fix: LocationFix): Promise<void> {
    const request = {};
    pendingRequest = request;
    lastRequestMs = fix.timestampMs;
    const origin = { lat: fix.lat, lng: fix.lng, headingDegrees: getReliableHeading(fix) };
    const result = await findRoute(context, origin, address);
    if (pendingRequest !== request) return;
    pendingRequest = null;
    if ('route' in result) {
      publishProgress(result.route, advanceProgress(result.route, startProgress(result.route, fix), fix), fix);
    } else {
      store.setState({ status: result.failure, guidance: null });
    }
  }

  function handleFix(fix: LocationFix): void {
    if (operation === null || pendingRequest !== null || fix.accuracyMeters > MAX_GUIDANCE_ACCURACY_METERS) return;
    const { status, guidance } = store.getState();
    if (guidance !== null) {
      const progress = advanceProgress(guidance.route, guidance.progress, fix);
      publishProgress(guidance.route, progress, fix);
      if (isOffRoute(progress)) void requestRoute(operation, fix);
    } else if (status === 'locating') {
      store.setState({ status: 'calculating' });
      void requestRoute(operation, fix);
    } else if (status !== 'noPermission' && Math.abs(fix.timestampMs - lastRequestMs) >= RETRY_INTERVAL_MS) {
      void requestRoute(operation, fix);
    }
  }

  function isLocationRefused(): boolean {
    const { access } = position.store.getState();
    return access === 'denied' || access === 'approximate' || access === 'servicesDisabled';
  }

  function restartGuidance(): void {
    pendingRequest = null;
    const status = operation === null ? 'idle' : isLocationRefused() ? 'noPermission' : 'locating';
    store.setState({ status, guidance: null });
    const { fix } = position.store.getState();
    if (fix !== null && !isFixStale(fix.timestampMs, context.clock.getNow().getTime())) handleFix(fix);
  }

  function handleOperationChange(): void {
    const active = activeStore.getState().operation;
    const enRoute = active?.status === 'enRoute' ? active : null;
    if (enRoute?.id === operation?.id) return;
    operation = enRoute;
    // A refused wake lock only lets the screen dim as usual.
    context.wakeLock.setScreenAwake(operation !== null).catch(() => undefined);
    restartGuidance();
  }

  function handleAccessChange(): void {
    if (operation !== null && isLocationRefused() !== (store.getState().status === 'noPermission')) restartGuidance();
  }

  return {
    store,
    async start() {
      subscriptions = [
        activeStore.subscribe(handleOperationChange),
        position.store.subscribe(handleAccessChange),
        position.subscribe(handleFix),
      ];
      handleOperationChange();
    },
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      pendingRequest = null;
    },
  };
}
