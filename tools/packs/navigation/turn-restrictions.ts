import {
  getEdge,
  getFollowingArcs,
  getOppositeArc,
  isArcPermitted,
  isForwardArc,
  type StreetNetwork,
} from '@/models/navigation/network/street-network';

import type { OsmRelation } from '../osm/osm-data';
import type { SourceEdge } from './split-ways';

/** Returns a value such as "no_left_turn", or undefined if `relation` does not restrict cars at all times. */
export function getCarRestriction({ tags }: OsmRelation): string | undefined {
  if (!tags.type?.startsWith('restriction') || /motorcar|motor_vehicle/.test(tags.except ?? '')) return undefined;
  const generalValue =
    tags.type === 'restriction' || tags.type === 'restriction:motorcar' ? tags.restriction : undefined;
  return tags['restriction:motorcar'] ?? tags['restriction:motor_vehicle'] ?? generalValue;
}

export function getMemberIds(relation: OsmRelation, role: string, type: 'node' | 'way'): number[] {
  return relation.members.filter((member) => member.role === role && member.type === type).map(({ ref }) => ref);
}

/** Translates restriction relations into the sequences of arcs that no route may contain. */
export function findForbiddenSequences(
  relations: readonly OsmRelation[],
  edges: readonly SourceEdge[],
  network: StreetNetwork,
): number[][] {
  const forwardArcsByWay = new Map<number, number[]>();
  edges.forEach(({ wayId }, edge) => forwardArcsByWay.set(wayId, [...(forwardArcsByWay.get(wayId) ?? []), 2 * edge]));

  function getEndNodeId(arc: number): number {
    const edge = edges[getEdge(arc)];
    return isForwardArc(arc) ? edge.endNodeId : edge.startNodeId;
  }

  /** Returns the arcs of a way in each direction that a car may drive. */
  function getTraversals(wayId: number): number[][] {
    const forwardArcs = forwardArcsByWay.get(wayId);
    if (forwardArcs === undefined) return [];
    return [forwardArcs, forwardArcs.map(getOppositeArc).reverse()].filter(([arc]) => isArcPermitted(network, arc));
  }

  function findTraversalAfter(sequence: number[], wayId: number): number[] | undefined {
    const nodeId = getEndNodeId(sequence[sequence.length - 1]);
    return getTraversals(wayId).find(([arc]) => getEndNodeId(getOppositeArc(arc)) === nodeId);
  }

  function traceSequence(fromArc: number, viaWayIds: number[], toWayId: number): number[] | null {
    const sequence = [fromArc];
    for (const wayId of viaWayIds) {
      const viaArcs = findTraversalAfter(sequence, wayId);
      if (viaArcs === undefined) return null;
      sequence.push(...viaArcs);
    }
    const toArcs = findTraversalAfter(sequence, toWayId);
    return toArcs === undefined ? null : [...sequence, toArcs[0]];
  }

  /** Returns nothing for a relation whose members do not connect. */
  function traceRelation(relation: OsmRelation): number[][] {
    const [viaNodeId] = getMemberIds(relation, 'via', 'node');
    const viaWayIds = getMemberIds(relation, 'via', 'way');
    if (viaNodeId === undefined && viaWayIds.length === 0) return [];
    return getMemberIds(relation, 'from', 'way')
      .flatMap(getTraversals)
      .map((arcs) => arcs[arcs.length - 1])
      .filter((fromArc) => viaNodeId === undefined || getEndNodeId(fromArc) === viaNodeId)
      .flatMap((fromArc) =>
        getMemberIds(relation, 'to', 'way').map((wayId) => traceSequence(fromArc, viaWayIds, wayId)),
      )
      .filter((sequence) => sequence !== null);
  }

  function findDeviations(sequence: number[]): number[][] {
    return sequence.slice(1).flatMap((requiredArc, index) =>
      getFollowingArcs(network, sequence[index])
        .filter((arc) => arc !== requiredArc)
        .map((arc) => [...sequence.slice(0, index + 1), arc]),
    );
  }

  return relations.flatMap((relation) => {
    const restriction = getCarRestriction(relation);
    if (restriction?.startsWith('no_')) return traceRelation(relation);
    return restriction?.startsWith('only_') ? traceRelation(relation).flatMap(findDeviations) : [];
  });
}
