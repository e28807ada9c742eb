import Flatbush from 'flatbush';
import { EARTH_RADIUS_M, haversineM, RADIANS_PER_DEGREE, wrapLongitude, type LatLon } from '../geo';

/** On the same round earth as a track's distance. */
const DEGREE_M = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Within this, looking through a square is quicker than through a circle. */
const NEARBY_M = 40;
/** Beyond this, a flat map errs more than a round earth. */
const FLAT_M = 10_000;

/** A receiver at rest repeats its position, and every search nearby would try each repeat. */
const withoutRests = (line: readonly LatLon[]) =>
  line.filter(({ lat, lon }, index) => lat !== line[index - 1]?.lat || lon !== line[index - 1]?.lon);

/** Answers how far a position lies from a set of lines. It is quickest when each is near the one before. */
export class LineIndex {
  private readonly origin: LatLon;
  private readonly eastDegreeM: number;
  private readonly boxes: Flatbush;
  /** Four numbers for each leg: x and y of its start, and its step in x and y. */
  private readonly legs: Float64Array;

  private x = 0;
  private y = 0;
  private nearestLeg = 0;
  private nearestShare = 0;
  private nearestSquared = 0;

  /** Needs at least one line, and none that is empty. A line of one point counts as that point. */
  constructor(walked: readonly (readonly LatLon[])[]) {
    const lines = walked.map(withoutRests);
    const legCount = lines.reduce((count, line) => count + Math.max(1, line.length - 1), 0);
    this.origin = lines[0]![0]!;
    this.eastDegreeM = DEGREE_M * Math.cos(this.origin.lat * RADIANS_PER_DEGREE);
    this.boxes = new Flatbush(legCount, 8);
    this.legs = new Float64Array(legCount * 4);
    for (const line of lines) this.addLine(line.length > 1 ? line : [line[0]!, line[0]!]);
    this.boxes.finish();
  }

  distanceM(at: LatLon): number {
    const { boxes, legs, tryLeg, origin, eastDegreeM } = this;
    this.moveTo(at);
    const { x, y } = this;

    // Sliding along the line from the last answer gives a tight bound. The search then makes it exact.
    const lastLeg = this.nearestLeg;
    this.nearestSquared = Infinity;
    tryLeg(lastLeg);
    for (let leg = lastLeg; leg === this.nearestLeg && ++leg < boxes.numItems;) tryLeg(leg);
    for (let leg = lastLeg; leg === this.nearestLeg && --leg >= 0;) tryLeg(leg);

    const bound = Math.sqrt(this.nearestSquared);
    if (bound <= NEARBY_M) {
      boxes.search(x - bound, y - bound, x + bound, y + bound, tryLeg);
    } else {
      tryLeg(boxes.neighbors(x, y, 1)[0]!);
      boxes.neighbors(x, y, Infinity, Math.sqrt(this.nearestSquared), tryLeg);
    }

    const flatM = Math.sqrt(this.nearestSquared);
    if (flatM <= FLAT_M) return flatM;
    const start = this.nearestLeg * 4;
    const nearestX = legs[start]! + legs[start + 2]! * this.nearestShare;
    const nearestY = legs[start + 1]! + legs[start + 3]! * this.nearestShare;
    return haversineM(at, {
      lat: origin.lat + nearestY / DEGREE_M,
      lon: origin.lon + nearestX / eastDegreeM,
    });
  }

  private moveTo({ lat, lon }: LatLon) {
    this.x = wrapLongitude(lon - this.origin.lon) * this.eastDegreeM;
    this.y = (lat - this.origin.lat) * DEGREE_M;
  }

  private addLine(line: readonly LatLon[]) {
    const { boxes, legs } = this;
    this.moveTo(line[0]!);
    for (let index = 1; index < line.length; index++) {
      const { x, y } = this;
      this.moveTo(line[index]!);
      const { x: toX, y: toY } = this;
      const start = 4 * boxes.add(Math.min(x, toX), Math.min(y, toY), Math.max(x, toX), Math.max(y, toY));
      legs[start] = x;
      legs[start + 1] = y;
      legs[start + 2] = toX - x;
      legs[start + 3] = toY - y;
    }
  }

  /** Serves as a search's filter and accepts nothing, so that no list of results is built. */
  private readonly tryLeg = (leg: number): false => {
    const { legs } = this;
    const x = this.x - legs[leg * 4]!;
    const y = this.y - legs[leg * 4 + 1]!;
    const dx = legs[leg * 4 + 2]!;
    const dy = legs[leg * 4 + 3]!;
    const along = (x * dx + y * dy) / (dx * dx + dy * dy || 1);
    const share = along < 0 ? 0 : along > 1 ? 1 : along;
    const offX = x - share * dx;
    const offY = y - share * dy;
    const squared = offX * offX + offY * offY;
    if (squared < this.nearestSquared) {
      this.nearestSquared = squared;
      this.nearestLeg = leg;
      this.nearestShare = share;
    }
    return false;
  };
}
