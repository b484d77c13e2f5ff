import firebaseConfig from '../../firebase.dev.json';

const PORT_KEYS = ['port', 'websocketPort'];

/** Returns firebase.dev.json with `portOffset` added to every port, and the resulting ports. */
export function createEmulatorConfig(portOffset: number): {json: string; ports: number[]} {
  const ports: number[] = [];
  const json = JSON.stringify(firebaseConfig, (key, value) => {
    if (!PORT_KEYS.includes(key)) {
      return value;
    }
    ports.push(value + portOffset);
    return value + portOffset;
  });
  return {json, ports};
}
