import { FUNCTIONS_REGION } from '../core/api/endpoint';

/** Firebase never looks for a real project behind an id that starts with `demo-`. */
export const PROJECT_ID = 'demo-cordeau';
export const DEFAULT_BASE_PORT = 4100;
export const LOOPBACK = '127.0.0.1';

/** Two stacks whose base ports are this far apart never meet. */
export const PORTS_PER_STACK = 20;

export const portsFrom = (base: number) => ({
  app: base,
  auth: base + 1,
  firestore: base + 2,
  functions: base + 3,
  inbox: base + 4,
  smtp: base + 5,
  hub: base + 6,
  logging: base + 7,
  firestoreWebsocket: base + 8,
  eventarc: base + 9,
  tasks: base + 10,
});

export function addressesAt(base: number, host = LOOPBACK) {
  const ports = portsFrom(base);
  const url = (port: number) => `http://${host}:${port}`;
  return {
    host,
    ports,
    appUrl: url(ports.app),
    authUrl: url(ports.auth),
    firestoreUrl: url(ports.firestore),
    functionsUrl: `${url(ports.functions)}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
    inboxUrl: url(ports.inbox),
  };
}
export type Addresses = ReturnType<typeof addressesAt>;

/** A page belongs to the stack that served it, so one bundle suits any port. Node reads CORDEAU_PORT. */
export const currentAddresses = (): Addresses =>
  typeof location === 'undefined'
    ? addressesAt(Number(process.env.CORDEAU_PORT || DEFAULT_BASE_PORT))
    : addressesAt(Number(location.port), location.hostname);

/** For links that leave the server. With `--lan` they must open on another device. */
export const publicAddresses = (): Addresses =>
  addressesAt(currentAddresses().ports.app, process.env.CORDEAU_PUBLIC_HOST);
