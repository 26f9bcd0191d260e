import {BUNDLED_RATES, qaEntrySchema, tipCardSchema} from '@sba/core';
import {describe, expect, test} from 'vitest';
import {testServer} from './support/testServer';

const ids = response => response.json().map(item => item.id);

describe('published content', () => {
  test('tips are listed, and each opens by its id', async () => {
    const {server} = await testServer();
    const tips = (await server.inject('/tips')).json();
    expect(tipCardSchema.array().parse(tips)).toEqual(tips);
    expect(tips[0].thumbnailUrl).toBe(tips[0].cards[0].imageUrl);
    expect((await server.inject(`/tips/${tips[1].id}`)).json()).toEqual(
      tips[1],
    );
  });

  test('Q&A is filtered by category and words; empty means no filter', async () => {
    const {server} = await testServer();
    const ask = query => server.inject({url: '/qa', query});
    const all = (await ask({})).json();
    expect(qaEntrySchema.array().parse(all)).toEqual(all);
    expect((await ask({category: '', q: ''})).json()).toEqual(all);
    expect((await ask({category: 'tax'})).json()).toEqual(
      all.filter(entry => entry.category === 'tax'),
    );
    expect(ids(await ask({q: '노란 우산'}))).toEqual(['yellow-umbrella']);
    expect(ids(await ask({category: 'labor', q: '노란우산'}))).toEqual([]);
    expect(ids(await ask({q: '_'}))).toEqual([]);
    expect(ids(await ask({q: '3.3%'}))).toEqual(['freelancer']);
    expect((await ask({category: 'rent'})).statusCode).toBe(400);
    expect((await server.inject(`/qa/${all[3].id}`)).json()).toEqual(all[3]);
  });

  test('an unknown or malformed id is not found', async () => {
    const {server} = await testServer();
    for (const route of ['tips', 'qa', 'images']) {
      for (const id of ['missing', '%00', '%25', "'", '']) {
        expect((await server.inject(`/${route}/${id}`)).statusCode).toBe(404);
      }
    }
  });

  test('an image is served as immutable', async () => {
    const {server} = await testServer();
    const [tip] = (await server.inject('/tips')).json();
    const image = await server.inject(tip.thumbnailUrl);
    expect(image.headers['content-type']).toBe('image/png');
    expect(image.headers['cache-control']).toContain('immutable');
    expect(image.rawPayload.subarray(1, 4).toString()).toBe('PNG');
  });
});

describe('GET /rates', () => {
  test('follows the year in Korea, else the latest before it', async () => {
    const {server, context} = await testServer();
    const yearAt = async moment => {
      context.now = () => Date.parse(moment);
      return (await server.inject('/rates')).json().year;
    };
    expect(await yearAt('2026-12-31T14:59:59Z')).toBe(2026);
    expect(await yearAt('2026-12-31T15:00:00Z')).toBe(2027);
    expect(await yearAt('2099-01-01T00:00:00Z')).toBe(
      BUNDLED_RATES.at(-1).year,
    );
  });

  test('gives the year asked for, or 404', async () => {
    const {server} = await testServer();
    for (const rates of BUNDLED_RATES) {
      expect((await server.inject(`/rates?year=${rates.year}`)).json()).toEqual(
        rates,
      );
    }
    expect((await server.inject('/rates?year=2099')).statusCode).toBe(404);
    expect((await server.inject('/rates?year=soon')).statusCode).toBe(400);
  });
});
