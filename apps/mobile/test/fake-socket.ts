import { EventEmitter } from 'node:events';

class FakeSocket extends EventEmitter {
  active = true;
  connect() {}
  disconnect() {}
  off(name?, listener?) {
    return name ? super.off(name, listener) : this.removeAllListeners();
  }
}

let socket = new FakeSocket();

export function io() {
  socket = new FakeSocket();
  return socket;
}

export function getSocket() {
  return socket;
}
