import { z } from 'zod';
import { invalidInput } from '../refusal';
import { isRealPosition, type Fix } from '../tracks/fix';
import { METRES_PER_SECOND_PER_KNOT } from './nmea-sentence';

/** The device attribute that holds the secret, on a Traccar server that forwards several collars. */
const SECRET_ATTRIBUTE = 'bringselSecret';
const LAST_TIME_IN_SECONDS = 2 ** 31 - 1;
const CLOCK_SLACK_MS = 5 * 60_000;

export type NetworkReport = {
  /** What the device calls itself, which is its secret unless the request carries one elsewhere. */
  identifier: string | null;
  /** Set where a Traccar server forwards for one of its devices. */
  forwardedFor: string | null;
  /** Null for a report without a usable position, such as a heartbeat. */
  fix: Fix | null;
  battery: number | null;
};

// Senders stall their queue on a refusal, so a value that cannot be read counts as absent.
const decimal = z
  .string()
  .trim()
  .regex(/^[-+]?\d+([.,]\d*)?(e-?\d+)?$/i);
const number = z
  .union([z.number(), decimal.transform((digits) => Number(digits.replace(',', '.')))])
  .nullable()
  .catch(null);
const text = z
  .union([z.string(), z.number()])
  .transform((value) => String(value).trim() || null)
  .catch(null);
const optional = <Shape extends z.ZodRawShape>(shape: Shape) => z.object(shape).nullable().catch(null);
const scaled = (value: number | null | undefined, factor: number) =>
  value === 0 || value ? value * factor : null;

const traccarForwarding = z
  .object({
    device: z.object({ uniqueId: text, attributes: optional({ [SECRET_ATTRIBUTE]: text }) }),
    position: z.object({
      ...{ latitude: number, longitude: number, altitude: number, accuracy: number, speed: number },
      fixTime: text,
      valid: z.boolean().catch(true),
      attributes: optional({ batteryLevel: number }),
    }),
  })
  .transform(({ device, position }) => ({
    ...position,
    identifier: device.attributes?.[SECRET_ATTRIBUTE] ?? device.uniqueId,
    forwardedFor: device.uniqueId,
    time: position.fixTime,
    speed: scaled(position.speed, METRES_PER_SECOND_PER_KNOT),
    battery: position.attributes?.batteryLevel,
  }));

const traccarClientJson = z
  .object({
    device_id: text,
    location: z.object({
      timestamp: text,
      coords: optional({
        latitude: number,
        longitude: number,
        altitude: number,
        accuracy: number,
        speed: number,
      }),
      battery: optional({ level: number }),
    }),
  })
  .transform(({ device_id, location }) => ({
    ...location.coords,
    identifier: device_id,
    forwardedFor: null,
    valid: true,
    time: location.timestamp,
    battery: scaled(location.battery?.level, 100),
  }));

const osmAndQuery = z
  .object({
    ...{ id: text, deviceid: text, timestamp: text, location: text, valid: text },
    ...{
      lat: number,
      lon: number,
      altitude: number,
      accuracy: number,
      hdop: number,
      speed: number,
      batt: number,
    },
  })
  .transform((query) => ({
    identifier: query.id ?? query.deviceid,
    forwardedFor: null,
    valid: query.valid !== 'false' && query.valid !== '0',
    time: query.timestamp,
    latitude: query.lat ?? number.parse(query.location?.split(',')[0]),
    longitude: query.lon ?? number.parse(query.location?.split(',')[1]),
    altitude: query.altitude,
    // The OsmAnd app puts its accuracy in metres into `hdop`.
    accuracy: query.accuracy ?? query.hdop,
    speed: scaled(query.speed, METRES_PER_SECOND_PER_KNOT),
    battery: query.batt,
  }));

const reportSchema = z.union([traccarForwarding, traccarClientJson, osmAndQuery]);

/** Seconds, milliseconds or a date. One without a zone is UTC. NaN if it is none of these. */
function readTime(time: string): number {
  const count = number.parse(time);
  if (count !== null) return Math.round(count < LAST_TIME_IN_SECONDS ? count * 1000 : count);
  // An unescaped plus in a query string arrives as a space.
  const [, day, clock, zone = 'Z'] =
    /^(\d{4}-\d\d-\d\d)[T ]([\d:.]{8,18})(Z|[-+ ]\d\d:?\d\d)?$/.exec(time) ?? [];
  return day ? Date.parse(`${day}T${clock}${zone.replace(' ', '+')}`) : NaN;
}

const within = (value: number | null | undefined, least: number, most: number) =>
  typeof value === 'number' && value >= least && value <= most ? value : null;

/** Reads the OsmAnd protocol as a query, a form or JSON, and Traccar's JSON forwarding. */
export function readNetworkReport(payload: unknown, now: number): NetworkReport {
  const { data: report, error } = reportSchema.safeParse(payload);
  if (error) throw invalidInput(error.issues);
  const fix = {
    lat: report.latitude ?? NaN,
    lon: report.longitude ?? NaN,
    t: report.time === null ? now : readTime(report.time),
    ele: within(report.altitude, -1_000, 100_000),
    acc: within(report.accuracy, 0, 1e6) || null,
    speed: within(report.speed, 0, 1_000),
  };
  const isUsable = report.valid && isRealPosition(fix) && fix.t > 0 && fix.t <= now + CLOCK_SLACK_MS;
  const battery = within(report.battery, 0, 100);
  const { identifier, forwardedFor } = report;
  return { identifier, forwardedFor, fix: isUsable ? fix : null, battery: battery && Math.round(battery) };
}
