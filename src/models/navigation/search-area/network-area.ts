import { type Bounds, getDistanceMeters, isInsideBounds } from '@/models/maps/coordinates';

import { getArcCoordinates, getEdgeLabel, RoadClass, type StreetNetwork } from '../network/street-network';
import { findReach, type Reach, type ReachQuery } from './find-reach';
import { createRaster, getRasterBounds, traceOutline } from './raster';
import { collectSegments, createReachMask, getSegmentBounds, OFF_ROAD_METERS, type Water } from './reach-mask';
import type { SearchArea, StreetSample } from './search-area';

export interface AreaSources {
  network: StreetNetwork;
  /** The extent of the region pack. */
  bounds: Bounds;
  readWater(bounds: Bounds): Promise<Water>;
}

function sampleStreets(network: StreetNetwork, { completeEdges, partialSpans }: Reach): StreetSample[] {
  const spans = [...completeEdges.map((edge) => ({ edge, startFraction: 0, endFraction: 1 })), ...partialSpans];
  return spans.flatMap(({ edge, startFraction, endFraction }) => {
    const { name, ref } = getEdgeLabel(network, edge);
    if (name === '' && ref === '') return [];
    const points = getArcCoordinates(network, 2 * edge);
    const [start, end] = [points[0], points[points.length - 1]];
    const middleFraction = (startFraction + endFraction) / 2;
    const importance = 2 ** (RoadClass.path - Math.max(network.edgeClasses[edge], RoadClass.primary));
    return {
      name: name || ref,
      weight: network.edgeLengthsMeters[edge] * (endFraction - startFraction) * importance,
      lat: start.lat + (end.lat - start.lat) * middleFraction,
      lng: start.lng + (end.lng - start.lng) * middleFraction,
    };
  });
}

/** Returns the area that `query` reaches along the network, or null if the network has no way near the centre. */
export async function computeNetworkArea(sources: AreaSources, query: ReachQuery): Promise<SearchArea | null> {
  const { network } = sources;
  const reach = findReach(network, query);
  if (reach === null) return null;

  const segments = collectSegments(network, reach, query);
  const raster = createRaster(getSegmentBounds(segments), OFF_ROAD_METERS);
  const mask = createReachMask(raster, segments, await sources.readWater(getRasterBounds(raster)));
  const polygons = traceOutline(raster, mask);
  const outline = polygons.flatMap(([outerRing]) => outerRing);
  return {
    query,
    basis: 'network',
    polygons,
    radiusMeters: outline.reduce((meters, point) => Math.max(meters, getDistanceMeters(query.center, point)), 0),
    isClipped: outline.some((point) => !isInsideBounds(point, sources.bounds)),
    raster,
    mask,
    listStreets: () => sampleStreets(network, reach),
  };
}
