import type { Point } from '@moto/contract/common';

/** Reads an encoded polyline with six decimals, as Valhalla writes them. */
export function decodePolyline(encoded: string): Point[] {
  let at = 0;
  function nextChange(): number {
    let bits = 0;
    for (let shift = 0, more = true; more; shift += 5) {
      const chunk = encoded.charCodeAt(at++) - 63;
      bits |= (chunk & 0x1f) << shift;
      more = chunk >= 0x20;
    }
    return bits & 1 ? ~(bits >> 1) : bits >> 1;
  }

  const points: Point[] = [];
  for (let lat = 0, lng = 0; at < encoded.length;) {
    lat += nextChange();
    lng += nextChange();
    points.push({ lat: lat / 1e6, lng: lng / 1e6 });
  }
  return points;
}
