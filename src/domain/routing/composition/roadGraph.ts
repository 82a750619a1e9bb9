import type { Coordinate } from 'domain/geometry/coordinate';
import { computeCurvatureScore } from 'domain/geometry/curvature';
import { measureBearing } from 'domain/geometry/geodesy';
import { measureLineLengthM } from 'domain/geometry/line';

import type { Path } from '../path';
import { countJunctionTurns } from '../routeQuality';
import { getVertexKey } from '../vertexKey';

/** A vertex at which paths meet, part, reverse or have an anchor. */
export interface GraphNode {
  position: Coordinate;
  outgoingArcs: Arc[];
  isViewpoint: boolean;
  /** Scratch space of the walk measurer. */
  stamp: number;
}

/** The road between two nodes. */
export interface Edge {
  index: number;
  line: Coordinate[];
  lengthM: number;
  /** Curvature score times length in kilometres. */
  bendM: number;
  turnCount: number;
  /** Other edges in the same corridor, such as the opposite carriageway. */
  overlaps: { edge: Edge; lengthM: number }[];
}

/** An edge in one direction of travel. */
export interface Arc {
  edge: Edge;
  from: GraphNode;
  to: GraphNode;
  isReversed: boolean;
  opposite: Arc;
  startBearing: number;
  endBearing: number;
  /** `unknown` until the router has driven the edge in this direction, or declined to: it may be one-way. */
  access: 'allowed' | 'unknown' | 'declined';
}

/** A route on the graph, as the arcs between each stop and the next. */
export interface Walk {
  start: GraphNode;
  legs: Arc[][];
}

export interface RoadGraph {
  edges: Edge[];
  /** One for each path, in the same order. */
  walks: Walk[];
}

interface Vertex {
  /** The neighbours on the first visit. */
  previous: Vertex | undefined;
  next: Vertex | undefined;
  node: GraphNode | undefined;
  arcsByNext: Map<Vertex, Arc> | undefined;
}

function markNode(vertex: Vertex, position: Coordinate): GraphNode {
  vertex.arcsByNext ??= new Map();
  vertex.node ??= { position, outgoingArcs: [], isViewpoint: false, stamp: 0 };
  return vertex.node;
}

/** Looks up the shared vertex for each position of the path, and marks those that are nodes. */
function registerVertices(
  { line, anchors }: Path,
  verticesByKey: Map<number, Vertex>,
): Vertex[] {
  const vertices = line.map((position) => {
    const key = getVertexKey(position);
    let vertex = verticesByKey.get(key);
    if (!vertex) {
      vertex = {
        previous: undefined,
        next: undefined,
        node: undefined,
        arcsByNext: undefined,
      };
      verticesByKey.set(key, vertex);
    }
    return vertex;
  });
  for (let index = 1; index < vertices.length - 1; index++) {
    const vertex = vertices[index];
    const previous = vertices[index - 1];
    const next = vertices[index + 1];
    vertex.previous ??= previous;
    vertex.next ??= next;
    const hasSameNeighbours =
      (vertex.previous === previous && vertex.next === next) ||
      (vertex.previous === next && vertex.next === previous);
    if (!hasSameNeighbours || previous === next) markNode(vertex, line[index]);
  }
  for (const { role, vertexIndex } of anchors) {
    const node = markNode(vertices[vertexIndex], line[vertexIndex]);
    if (role === 'viewpoint') node.isViewpoint = true;
  }
  return vertices;
}

/** Creates the edge along `line` with its two arcs, and returns the forward one. */
function addEdge(edges: Edge[], line: Coordinate[], vertices: Vertex[]): Arc {
  const lengthM = measureLineLengthM(line);
  const bendM = (computeCurvatureScore(line) * lengthM) / 1000;
  const edge: Edge = {
    index: edges.length,
    line,
    lengthM,
    bendM,
    turnCount: countJunctionTurns(line),
    overlaps: [],
  };
  edges.push(edge);

  const last = line.length - 1;
  const [forward, backward] = [
    [0, 1, last - 1, last],
    [last, last - 1, 1, 0],
  ].map(([first, second, penultimate, final]) => {
    const arc = {
      edge,
      from: vertices[first].node,
      to: vertices[final].node,
      isReversed: first > 0,
      startBearing: measureBearing(line[first], line[second]),
      endBearing: measureBearing(line[penultimate], line[final]),
      access: 'unknown',
    } as Arc;
    arc.from.outgoingArcs.push(arc);
    vertices[first].arcsByNext!.set(vertices[second], arc);
    return arc;
  });
  forward.opposite = backward;
  backward.opposite = forward;
  return forward;
}

function convertToWalk(
  { line, anchors }: Path,
  vertices: Vertex[],
  edges: Edge[],
): Walk {
  const legEndIndexes = anchors
    .slice(1)
    .filter(({ role }) => role !== 'viewpoint')
    .map(({ vertexIndex }) => vertexIndex);
  let index = 0;
  const legs = legEndIndexes.map((legEndIndex) => {
    const arcs: Arc[] = [];
    while (index < legEndIndex) {
      let endIndex = index + 1;
      while (!vertices[endIndex].node) endIndex++;
      if (vertices[index] !== vertices[index + 1]) {
        const arc =
          vertices[index].arcsByNext!.get(vertices[index + 1]) ??
          addEdge(
            edges,
            line.slice(index, endIndex + 1),
            vertices.slice(index, endIndex + 1),
          );
        arc.access = 'allowed';
        arcs.push(arc);
      }
      index = endIndex;
    }
    return arcs;
  });
  return { start: vertices[0].node!, legs };
}

/**
 * Merges paths into the road network that they cover. Paths over one road share its vertices exactly.
 * @param yieldToInterface Awaited after the work on each path.
 */
export async function buildRoadGraph(
  paths: readonly Path[],
  yieldToInterface: () => Promise<void>,
): Promise<RoadGraph> {
  const verticesByKey = new Map<number, Vertex>();
  const pathVertices: Vertex[][] = [];
  for (const path of paths) {
    pathVertices.push(registerVertices(path, verticesByKey));
    await yieldToInterface();
  }
  const graph: RoadGraph = { edges: [], walks: [] };
  for (const [index, path] of paths.entries()) {
    graph.walks.push(convertToWalk(path, pathVertices[index], graph.edges));
    await yieldToInterface();
  }
  return graph;
}

export function getArcLine({ edge, isReversed }: Arc): Coordinate[] {
  return isReversed ? edge.line.toReversed() : edge.line;
}

/** Stops become anchors, and so does the first visit of each viewpoint. */
export function convertToPath({ start, legs }: Walk): Path {
  const path: Path = {
    line: [start.position],
    anchors: [{ role: 'stop', vertexIndex: 0 }],
  };
  const { line, anchors } = path;
  const visitedViewpoints = new Set<GraphNode>();
  for (const leg of legs) {
    for (const arc of leg) {
      const { to } = arc;
      const arcLine = getArcLine(arc);
      for (let index = 1; index < arcLine.length; index++)
        line.push(arcLine[index]);
      if (to.isViewpoint && !visitedViewpoints.has(to)) {
        visitedViewpoints.add(to);
        anchors.push({ role: 'viewpoint', vertexIndex: line.length - 1 });
      }
    }
    anchors.push({ role: 'stop', vertexIndex: line.length - 1 });
  }
  return path;
}
