/** Runs inside a network namespace, and hands its parent a socket that listens there. */
import { createSocket } from 'node:dgram';
import { createServer } from 'node:net';

const [kind, address, port] = process.argv.slice(2);
const socket =
  kind === 'tcp'
    ? createServer().listen(Number(port), address)
    : createSocket('udp4').bind(Number(port), address);
socket.on('listening', () => process.send!('listening', socket));
