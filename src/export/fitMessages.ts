// The FIT messages that a run needs, and how they are laid out in bytes. All are little-endian.

const ENUM = { code: 0x00, size: 1 };
const UINT16 = { code: 0x84, size: 2 };
const SINT32 = { code: 0x85, size: 4 };
const UINT32 = { code: 0x86, size: 4 };
const UINT32Z = { code: 0x8c, size: 4 };

type Field = [number: number, type: typeof ENUM];

interface MessageKind<Name extends string> {
  /** Must come before the first message of this kind in a file. */
  definition: Uint8Array;
  size: number;
  encode: (messages: Record<Name, number>[]) => Uint8Array;
}

function messageKind<Name extends string>(
  { local, global }: { local: number; global: number },
  fieldsByName: Record<Name, Field>,
): MessageKind<Name> {
  const fields = Object.entries<Field>(fieldsByName).map(([name, [number, type]]) => ({
    name: name as Name,
    number,
    ...type,
  }));
  const size = fields.reduce((sum, field) => sum + field.size, 1);

  function encode(messages: Record<Name, number>[]): Uint8Array {
    const view = new DataView(new ArrayBuffer(messages.length * size));
    let offset = 0;
    for (const message of messages) {
      view.setUint8(offset++, local);
      for (const field of fields) {
        if (field.size === 4) view.setUint32(offset, message[field.name], true);
        else if (field.size === 2) view.setUint16(offset, message[field.name], true);
        else view.setUint8(offset, message[field.name]);
        offset += field.size;
      }
    }
    return new Uint8Array(view.buffer);
  }

  // A definition's header, a reserved byte, the byte order, then the global number in two bytes.
  const head = [0x40 | local, 0, 0, global, 0, fields.length];
  const layout = fields.flatMap((field) => [field.number, field.size, field.code]);
  return { definition: Uint8Array.from([...head, ...layout]), size, encode };
}

const TOTALS = {
  index: [254, UINT16],
  time: [253, UINT32],
  startTime: [2, UINT32],
  elapsedMs: [7, UINT32],
  timerMs: [8, UINT32],
  distanceCm: [9, UINT32],
  event: [0, ENUM],
  eventType: [1, ENUM],
} satisfies Record<string, Field>;

export const FILE_ID = messageKind(
  { local: 0, global: 0 },
  {
    type: [0, ENUM],
    manufacturer: [1, UINT16],
    product: [2, UINT16],
    serial: [3, UINT32Z],
    time: [4, UINT32],
  },
);

export const EVENT = messageKind(
  { local: 1, global: 21 },
  { time: [253, UINT32], event: [0, ENUM], eventType: [1, ENUM] },
);

export const RECORD = messageKind(
  { local: 2, global: 20 },
  {
    time: [253, UINT32],
    lat: [0, SINT32],
    lon: [1, SINT32],
    distanceCm: [5, UINT32],
    speedMmps: [6, UINT16],
    altitude: [2, UINT16],
  },
);

export const LAP = messageKind({ local: 3, global: 19 }, { ...TOTALS, sport: [25, ENUM] });

export const SESSION = messageKind(
  { local: 4, global: 18 },
  { ...TOTALS, sport: [5, ENUM], firstLap: [25, UINT16], lapCount: [26, UINT16] },
);

export const ACTIVITY = messageKind(
  { local: 5, global: 34 },
  {
    time: [253, UINT32],
    timerMs: [0, UINT32],
    sessionCount: [1, UINT16],
    type: [2, ENUM],
    event: [3, ENUM],
    eventType: [4, ENUM],
    localTime: [5, UINT32],
  },
);
