import express from 'express';
import { resolve } from 'node:path';
import { DEV_ROOT, PRODUCT } from './addresses';

for (const address of [PRODUCT, DEV_ROOT])
  express()
    .use(express.static('dev/build'))
    .use((_request, response) => response.sendFile(resolve('dev/build/index.html')))
    .listen(Number(new URL(address).port), '127.0.0.1');
