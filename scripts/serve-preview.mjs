import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

const directory = path.resolve('dev', process.env.PREVIEW_DIRECTORY ?? 'dist/preview');

createServer(sirv(directory, { single: true, dotfiles: true })).listen(
  Number(process.argv[2]),
  '127.0.0.1',
);
