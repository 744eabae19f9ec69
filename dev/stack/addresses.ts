export const PROJECT_ID = "demo-toolhand";

/** Each part of a stack listens this far above the stack's first port. */
const PORT_STEPS = {
  app: 0,
  auth: 1,
  firestore: 2,
  functions: 3,
  bucket: 4,
  inbox: 5,
  smtp: 6,
  hub: 7,
  logging: 8,
  websocket: 9,
  eventarc: 10,
  tasks: 11,
};

export type Part = keyof typeof PORT_STEPS;

export interface StackAddresses {
  host: string;
  port(part: Part): number;
  url(part: Part): string;
}

/** The app is served from the first port, so it finds the rest from where it was loaded. */
export function stackAt(host: string, firstPort: number): StackAddresses {
  return addressesOn(host, (part) => firstPort + PORT_STEPS[part]);
}

export function addressesOn(host: string, port: (part: Part) => number): StackAddresses {
  return { host, port, url: (part) => `http://${host}:${port(part)}` };
}
