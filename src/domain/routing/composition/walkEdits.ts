import type { Random } from '../random';
import type { Arc, GraphNode, Walk } from './roadGraph';

/** Scoring an edit that leaves the walk farther than this from the target would be wasted. */
const MAX_DISTANCE_ERROR = 0.15;
const MAX_BRANCH_ARC_COUNT = 40;
/** The chance that a branch that meets the leg crosses it and goes on. */
const CROSSING_PROBABILITY = 0.25;
/** Many branches reach a dead end and few spurs are accepted, so most are not worth scoring. */
const SPUR_PROBABILITY = 0.2;
const CLOSED_PART_PROBABILITY = 0.5;
const REVERSAL_PROBABILITY = 0.3;

function pickRandom<Item>(items: readonly Item[], random: Random): Item {
  return items[Math.floor(random() * items.length)];
}

export function sumLengthsM(arcs: readonly Arc[]): number {
  let lengthM = 0;
  for (let index = 0; index < arcs.length; index++)
    lengthM += arcs[index].edge.lengthM;
  return lengthM;
}

function reverseArcs(arcs: readonly Arc[]): Arc[] {
  return arcs.map(({ opposite }) => opposite).reverse();
}

/** Cancels each arc that its opposite follows, except at a viewpoint. */
export function cancelBacktracks(arcs: readonly Arc[]): Arc[] {
  const kept: Arc[] = [];
  for (const arc of arcs) {
    if (kept[kept.length - 1] === arc.opposite && !arc.from.isViewpoint)
      kept.pop();
    else kept.push(arc);
  }
  return kept;
}

/** A random arc out of `node` other than the two given, if there is one. */
function pickArc(
  { outgoingArcs }: GraphNode,
  excluded: Arc | undefined,
  alsoExcluded: Arc | undefined,
  random: Random,
): Arc | undefined {
  return pickRandom(
    outgoingArcs.filter((arc) => arc !== excluded && arc !== alsoExcluded),
    random,
  );
}

/** Where each leg of a walk passes each node. Position `n` of a leg is the node before its arc `n`. */
interface IndexedLeg {
  arcs: Arc[];
  nodes: GraphNode[];
  positionsByNode: Map<GraphNode, number[]>;
  lengthM: number;
}

function indexLeg(arcs: Arc[], start: GraphNode): IndexedLeg {
  const nodes = [start, ...arcs.map(({ to }) => to)];
  const positionsByNode = new Map<GraphNode, number[]>();
  nodes.forEach((node, position) => {
    const positions = positionsByNode.get(node);
    if (positions) positions.push(position);
    else positionsByNode.set(node, [position]);
  });
  return { arcs, nodes, positionsByNode, lengthM: sumLengthsM(arcs) };
}

/** Puts `branch`, which leads from one position of the leg to another, in place of the arcs between them. */
function replaceBetween(
  arcs: readonly Arc[],
  fromPosition: number,
  toPosition: number,
  branch: readonly Arc[],
): Arc[] {
  return fromPosition <= toPosition
    ? arcs.slice(0, fromPosition).concat(branch, arcs.slice(toPosition))
    : arcs
        .slice(0, toPosition)
        .concat(reverseArcs(branch), arcs.slice(fromPosition));
}

/**
 * Leaves the leg at `position` and follows random roads. A branch that rejoins the leg replaces the
 * part between; one that meets itself or a dead end returns the way it came.
 */
function growBranch(
  { arcs, nodes, positionsByNode }: IndexedLeg,
  position: number,
  random: Random,
): Arc[] | null {
  const branch: Arc[] = [];
  const branchNodes: GraphNode[] = [];
  let arc = pickArc(
    nodes[position],
    arcs[position],
    arcs[position - 1]?.opposite,
    random,
  );
  if (!arc) return null;

  while (arc && branch.length < MAX_BRANCH_ARC_COUNT) {
    branch.push(arc);
    const rejoinPositions = positionsByNode.get(arc.to);
    if (rejoinPositions && random() >= CROSSING_PROBABILITY) {
      return replaceBetween(
        arcs,
        position,
        pickRandom(rejoinPositions, random),
        branch,
      );
    }
    const stemLength = branchNodes.indexOf(arc.to) + 1;
    if (stemLength > 0) {
      return replaceBetween(
        arcs,
        position,
        position,
        branch.concat(reverseArcs(branch.slice(0, stemLength))),
      );
    }
    branchNodes.push(arc.to);
    arc = pickArc(arc.to, arc.opposite, undefined, random);
  }
  const isViewpoint = branch[branch.length - 1].to.isViewpoint;
  return isViewpoint || random() < SPUR_PROBABILITY
    ? replaceBetween(
        arcs,
        position,
        position,
        branch.concat(reverseArcs(branch)),
      )
    : null;
}

/** Removes or reverses a closed part of the leg that starts or ends at `position`. */
function editClosedPart(
  { arcs, nodes, positionsByNode }: IndexedLeg,
  position: number,
  random: Random,
): Arc[] | null {
  const otherPosition = pickRandom(
    positionsByNode.get(nodes[position])!,
    random,
  );
  if (otherPosition === position) return null;
  const [from, to] =
    position < otherPosition
      ? [position, otherPosition]
      : [otherPosition, position];
  return replaceBetween(
    arcs,
    from,
    to,
    random() < REVERSAL_PROBABILITY ? reverseArcs(arcs.slice(from, to)) : [],
  );
}

/**
 * Returns a function that proposes a random edit of `walk`, or null where it finds none.
 * An edit stays inside one leg, so every stop is still visited in order.
 */
export function createEditProposer(
  walk: Walk,
  targetM: number,
  random: Random,
): () => Walk | null {
  let legStart = walk.start;
  const legs = walk.legs.map((arcs) => {
    const leg = indexLeg(arcs, legStart);
    legStart = leg.nodes[arcs.length];
    return leg;
  });
  const positionCount = legs.reduce(
    (count, { nodes }) => count + nodes.length,
    0,
  );
  const errorM = legs.reduce((sumM, { lengthM }) => sumM + lengthM, -targetM);
  const maxErrorM = Math.max(Math.abs(errorM), targetM * MAX_DISTANCE_ERROR);

  return () => {
    let position = Math.floor(random() * positionCount);
    let legIndex = 0;
    while (position >= legs[legIndex].nodes.length) {
      position -= legs[legIndex++].nodes.length;
    }
    const leg = legs[legIndex];
    const arcs =
      (random() < CLOSED_PART_PROBABILITY &&
        editClosedPart(leg, position, random)) ||
      growBranch(leg, position, random);
    if (!arcs) return null;
    const editedErrorM = errorM - leg.lengthM + sumLengthsM(arcs);
    if (Math.abs(editedErrorM) > maxErrorM) return null;
    return {
      start: walk.start,
      legs: walk.legs.map((other, index) =>
        index === legIndex ? arcs : other,
      ),
    };
  };
}
