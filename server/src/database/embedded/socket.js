import { Duplex } from 'node:stream';
import { MessageChannel } from 'node:worker_threads';

/** Stands where `pg` expects a TCP socket, and carries the wire protocol to the worker. */
export class WorkerSocket extends Duplex {
  #worker;
  #port;

  constructor(worker) {
    super();
    this.#worker = worker;
  }

  connect() {
    const { port1, port2 } = new MessageChannel();
    this.#port = port1;
    port1.on('message', (bytes) => this.push(bytes));
    port1.on('close', () => this.destroy());
    this.#worker.postMessage({ type: 'connect', port: port2 }, [port2]);
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay() {}

  ref() {}

  _read() {}

  // `pg` corks the parts of a query, so each query crosses to the worker as one message.
  _writev(chunks, done) {
    const bytes = new Uint8Array(Buffer.concat(chunks.map(({ chunk }) => chunk)));
    this.#port.postMessage(bytes, [bytes.buffer]);
    done();
  }

  _final(done) {
    this.#port.close();
    done();
  }

  _destroy(error, done) {
    this.#port?.close();
    done(error);
  }
}
