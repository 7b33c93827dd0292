import { Socket } from 'node:net';

/** Network calls that were tried. Recorded, so that code which catches the error still fails. */
export const networkCalls: string[] = [];

const refuse = (name) =>
  function refused() {
    networkCalls.push(name);
    throw new Error(`${name} was called, but the app is offline.`);
  };

for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource']) {
  Object.defineProperty(globalThis, name, {
    value: refuse(name),
    configurable: true,
    writable: true,
  });
}

const { connect } = Socket.prototype;
beforeAll(() => void (Socket.prototype.connect = refuse('connect')));
afterAll(() => void (Socket.prototype.connect = connect));
afterEach(() => expect(networkCalls.splice(0)).toEqual([]));
