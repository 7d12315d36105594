import {
  EdgeFlag,
  getEdge,
  getEdgeLabel,
  getFollowingArcs,
  getOppositeArc,
  getTurnAngle,
  hasEdgeFlag,
  isArcPermitted,
  RoadClass,
  type StreetNetwork,
} from '../network/street-network';
import type { ManoeuvreType } from './route';

const STRAIGHT_DEGREES = 20;
const TURN_DEGREES = 45;
const SHARP_TURN_DEGREES = 135;

/** One of the roads that leave a junction, seen from the road that enters it. */
interface Branch {
  angle: number;
  roadClass: number;
  isLink: boolean;
  isSameRoad: boolean;
}

function describeBranch(network: StreetNetwork, fromArc: number, arc: number): Branch {
  const from = getEdgeLabel(network, getEdge(fromArc));
  const to = getEdgeLabel(network, getEdge(arc));
  return {
    angle: getTurnAngle(network, fromArc, arc),
    roadClass: network.edgeClasses[getEdge(arc)],
    isLink: hasEdgeFlag(network, getEdge(arc), EdgeFlag.link),
    isSameRoad: from.name === '' ? from.ref !== '' && from.ref === to.ref : from.name === to.name,
  };
}

function classifyTurn(angle: number): ManoeuvreType {
  if (Math.abs(angle) < TURN_DEGREES) return angle < 0 ? 'slightLeft' : 'slightRight';
  if (Math.abs(angle) < SHARP_TURN_DEGREES) return angle < 0 ? 'left' : 'right';
  return angle < 0 ? 'sharpLeft' : 'sharpRight';
}

/** Returns true if a driver who hears no instruction would take `taken` rather than `other`. */
function isObviousChoice(taken: Branch, other: Branch): boolean {
  if (other.roadClass === RoadClass.service && taken.roadClass < RoadClass.service) return true;
  const isStraighterByDegrees = Math.abs(other.angle) - Math.abs(taken.angle);
  if (isStraighterByDegrees > 1.5 * STRAIGHT_DEGREES) return true;
  if (other.isLink !== taken.isLink) return other.isLink;
  if (taken.isSameRoad !== other.isSameRoad) return taken.isSameRoad && isStraighterByDegrees > -STRAIGHT_DEGREES;
  return taken.roadClass < other.roadClass && isStraighterByDegrees > 0;
}

/** Returns the instruction for driving from `fromArc` into `toArc`, or null if the driver needs none. */
export function classifyJunction(network: StreetNetwork, fromArc: number, toArc: number): ManoeuvreType | null {
  if (toArc === getOppositeArc(fromArc)) return 'uTurn';
  const otherArcs = getFollowingArcs(network, fromArc).filter(
    (arc) => arc !== toArc && arc !== getOppositeArc(fromArc),
  );
  const fromClass = network.edgeClasses[getEdge(fromArc)];
  const isFromLink = hasEdgeFlag(network, getEdge(fromArc), EdgeFlag.link);
  if (otherArcs.length === 0 && fromClass === network.edgeClasses[getEdge(toArc)]) return null;

  const taken = describeBranch(network, fromArc, toArc);
  const alternatives = otherArcs
    .filter((arc) => isArcPermitted(network, arc))
    .map((arc) => describeBranch(network, fromArc, arc))
    .sort((first, second) => Math.abs(first.angle) - Math.abs(second.angle));

  if (fromClass > RoadClass.trunk && taken.roadClass === RoadClass.motorway) {
    if (Math.abs(taken.angle) < STRAIGHT_DEGREES && alternatives.length === 0) return 'rampStraight';
    const referenceAngle = Math.abs(taken.angle) < TURN_DEGREES ? (alternatives[0]?.angle ?? 0) : 0;
    return taken.angle < referenceAngle ? 'rampLeft' : 'rampRight';
  }
  if (otherArcs.length === 0) return null;
  if (Math.abs(taken.angle) >= TURN_DEGREES) {
    const isBend = taken.isSameRoad && alternatives.every((other) => isObviousChoice(taken, other));
    return isBend && Math.abs(taken.angle) < 70 ? null : classifyTurn(taken.angle);
  }
  if (alternatives.length === 0) {
    return isFromLink && !taken.isLink && taken.roadClass <= RoadClass.trunk ? 'merge' : null;
  }
  if (fromClass <= RoadClass.trunk && !isFromLink && taken.isLink) {
    return taken.angle < alternatives[0].angle ? 'exitLeft' : 'exitRight';
  }

  const rival = alternatives.find((other) => !isObviousChoice(taken, other));
  if (rival === undefined) return null;
  if (Math.abs(rival.angle) < TURN_DEGREES) return taken.angle < rival.angle ? 'keepLeft' : 'keepRight';
  return Math.abs(taken.angle) < STRAIGHT_DEGREES ? null : classifyTurn(taken.angle);
}
