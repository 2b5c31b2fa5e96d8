import { runInThisContext } from 'node:vm';

/** Node's own, from outside Jest's sandbox. Under jest-expo the global one sends nothing. */
export const nodeFetch: typeof fetch = runInThisContext('fetch');
