import { DataSource } from 'typeorm';
import { expect, test } from 'vitest';
import { readSettings } from '../dist/config/settings.js';
import { serverForFile } from './support/index.js';

const server = serverForFile();

// TypeORM's schema builder sends concurrent queries on one connection, so pg prints a DeprecationWarning here.
test('the migrations build exactly the schema that the entities declare', async () => {
  const { upQueries } = await server.app.get(DataSource).driver.createSchemaBuilder().log();
  expect(upQueries.map(({ query }) => query)).toEqual([]);
});

test('missing and malformed settings are each named', () => {
  expect(() => readSettings({ ...server.env, JWT_SECRET: '', SMTP_URL: 'mail.example.com' })).toThrow(
    'SMTP_URL: Give a URL that starts with smtp:// or smtps://\nJWT_SECRET: Set this variable',
  );
});

test('health reports each part', async () => {
  expect(await server.anonymous.get('/health')).toEqual({
    status: 'ok',
    database: 'up',
    mail: 'up',
    media: 'up',
  });
});

test('the API docs summarise every route, and show the limits of fields', async () => {
  const docs = await server.anonymous.get('/docs-json');
  const routes = Object.values(docs.paths).flatMap(Object.values);
  expect(routes.filter(({ summary }) => !summary)).toEqual([]);
  expect(docs.components.schemas.SetUpProfileDto.properties.displayName).toMatchObject({
    minLength: 2,
    maxLength: 40,
  });
  expect(docs.paths['/users/nearby'].get.parameters.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['lat', 'radiusKm', 'cursor']),
  );
});

test('broken JSON, an oversized body and an unknown route get the usual error shape', async () => {
  const send = async (path: string, body: string) =>
    (
      await fetch(server.url + path, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body,
      })
    ).json();
  expect(await send('/auth/password', '{')).toMatchObject({ statusCode: 400, code: 'bad_request' });
  expect(await send('/auth/password', '[]')).toMatchObject({ statusCode: 400, code: 'invalid_input' });
  expect(await send('/auth/password', `{"a":"${'x'.repeat(200_000)}"}`)).toMatchObject({
    statusCode: 413,
    message: expect.stringContaining('100 KB'),
  });
  expect(await send('/nowhere', '{}')).toMatchObject({ statusCode: 404, code: 'not_found' });
});
