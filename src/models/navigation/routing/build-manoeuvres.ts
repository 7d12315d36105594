import {
  EdgeFlag,
  getEdge,
  getEdgeLabel,
  getFollowingArcs,
  getTurnAngle,
  hasEdgeFlag,
  isArcPermitted,
  RoadClass,
  type StreetNetwork,
} from '../network/street-network';
import { classifyJunction } from './classify-junction';
import type { Manoeuvre, ManoeuvreType } from './route';

/** Two left turns within this distance, such as across a central reservation, are one U-turn. */
const MAX_U_TURN_WIDTH_METERS = 30;

/** A fork this close to a turn towards the same side is that turn's lane. */
const MAX_TURN_LANE_METERS = 130;

export function getRoadName(network: StreetNetwork, arc: number): string {
  const { name, ref } = getEdgeLabel(network, getEdge(arc));
  return network.edgeClasses[getEdge(arc)] === RoadClass.motorway ? ref || name : name || ref;
}

function isRoundabout(network: StreetNetwork, arc: number): boolean {
  return hasEdgeFlag(network, getEdge(arc), EdgeFlag.roundabout);
}

/** A ramp or slip road is announced by the road that it leads to. */
function findRoadNameAfterLinks(network: StreetNetwork, arcs: readonly number[], startIndex: number): string {
  const arc = arcs.slice(startIndex).find((candidate) => !hasEdgeFlag(network, getEdge(candidate), EdgeFlag.link));
  return getRoadName(network, arc ?? arcs[startIndex]);
}

/** Counts the junctions with an exit that `roundaboutArcs` pass. Drivers do not count service roads. */
function countPassedExits(network: StreetNetwork, roundaboutArcs: readonly number[]): number {
  const isExit = (arc: number) =>
    isArcPermitted(network, arc) &&
    !isRoundabout(network, arc) &&
    network.edgeClasses[getEdge(arc)] < RoadClass.service;
  return roundaboutArcs.slice(0, -1).filter((arc) => getFollowingArcs(network, arc).some(isExit)).length;
}

function isTurnLane(manoeuvre: Manoeuvre, next: Manoeuvre | undefined): boolean {
  if (next === undefined || next.offsetMeters - manoeuvre.offsetMeters > MAX_TURN_LANE_METERS) return false;
  return manoeuvre.type === 'keepLeft' ? next.type === 'left' : manoeuvre.type === 'keepRight' && next.type === 'right';
}

/** Returns the manoeuvres at the junctions between `arcs`. Arc `i` starts at `arcOffsetsMeters[i]`. */
export function buildManoeuvres(
  network: StreetNetwork,
  arcs: readonly number[],
  arcOffsetsMeters: readonly number[],
): Manoeuvre[] {
  const manoeuvres: Manoeuvre[] = [];

  function addManoeuvre(type: ManoeuvreType, index: number, targetIndex = index, exitNumber: number | null = null) {
    manoeuvres.push({
      type,
      offsetMeters: arcOffsetsMeters[index],
      roadName: findRoadNameAfterLinks(network, arcs, targetIndex),
      signpost: getEdgeLabel(network, getEdge(arcs[targetIndex])).destination,
      exitNumber,
    });
  }

  function isUTurnAcrossMedian(index: number): boolean {
    if (index + 1 >= arcs.length || arcOffsetsMeters[index + 1] - arcOffsetsMeters[index] > MAX_U_TURN_WIDTH_METERS) {
      return false;
    }
    const firstAngle = getTurnAngle(network, arcs[index - 1], arcs[index]);
    const secondAngle = getTurnAngle(network, arcs[index], arcs[index + 1]);
    const isSameRoad = getRoadName(network, arcs[index - 1]) === getRoadName(network, arcs[index + 1]);
    return isSameRoad && firstAngle + secondAngle < -150;
  }

  for (let index = 1; index < arcs.length; index += 1) {
    if (isRoundabout(network, arcs[index - 1])) {
      if (!isRoundabout(network, arcs[index])) addManoeuvre('leaveRoundabout', index);
    } else if (isRoundabout(network, arcs[index])) {
      const exitIndex = arcs.findIndex((arc, arcIndex) => arcIndex > index && !isRoundabout(network, arc));
      if (exitIndex === -1) break;
      addManoeuvre('roundabout', index, exitIndex, countPassedExits(network, arcs.slice(index, exitIndex)) + 1);
    } else {
      const type = classifyJunction(network, arcs[index - 1], arcs[index]);
      if (type === 'left' && isUTurnAcrossMedian(index)) {
        addManoeuvre('uTurn', index, index + 1);
        index += 1;
      } else if (type !== null) {
        addManoeuvre(type, index);
      }
    }
  }
  return manoeuvres.filter((manoeuvre, index) => !isTurnLane(manoeuvre, manoeuvres[index + 1]));
}
