import { expect, it } from 'vitest';
import { secureBaseUrl } from '../src/connection/address.ts';
import { InsecureAddress } from '../src/index.ts';

it.each([
  [' Chat.Example.com/ ', 'https://chat.example.com'],
  ['https://example.com:8443/chat/', 'https://example.com:8443/chat'],
  ['http://alice.bulkhead.localhost:8080', 'http://alice.bulkhead.localhost:8080'],
  ['http://127.0.0.1:1', 'http://127.0.0.1:1'],
])('accepts %s', (typed, expected) => expect(secureBaseUrl(typed)).toBe(expected));

it.each([
  'http://example.com',
  'http://localhost.example.com',
  'http://127.0.0.1.example.com',
  'http://localhost@example.com',
  'ftp://localhost',
  '',
])('refuses %s', (typed) => expect(() => secureBaseUrl(typed)).toThrow(InsecureAddress));
