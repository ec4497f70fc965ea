import type { Bounds } from '@wildland/core/model/geometry';
import fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import { describe, expect, onTestFinished, test } from 'vitest';
import { parseConfig } from '../../config';
import { createHttpLiveFireUpstream } from './httpLiveFireUpstream';

const BOUNDS: Bounds = [-121, 37, -119, 39];
const RING = [
  [-120, 38],
  [-119.5, 38],
  [-119.5, 38.5],
  [-120, 38],
];
const POINT = { type: 'Point', coordinates: [-120, 38] };

async function startProvider(
  handleRequest: (request: FastifyRequest, reply: FastifyReply) => unknown,
) {
  const server = fastify({ forceCloseConnections: true });
  server.get('/*', async (request, reply) => handleRequest(request, reply));
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());
  return createHttpLiveFireUpstream(
    parseConfig({
      DATABASE_URL: 'postgres://localhost/unused',
      DESKTOP_APP_URL: 'https://maps.example.com',
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'sign-in@example.com',
      NIFC_INCIDENTS_URL: `${origin}/incidents`,
      NIFC_PERIMETERS_URL: `${origin}/perimeters`,
      FIRMS_URL: `${origin}/firms`,
      FIRMS_MAP_KEY: 'secret',
      NWS_ALERTS_URL: `${origin}/alerts`,
    }),
  );
}

describe('NIFC', () => {
  async function fetchFires(incidents: object[], perimeters: object[]) {
    const upstream = await startProvider(({ url }) => ({
      features: url.startsWith('/incidents') ? incidents : perimeters,
    }));
    return upstream.fetchFires(BOUNDS);
  }

  test('an incident is joined with its perimeter by IRWIN id', async () => {
    const geometry = { type: 'Polygon', coordinates: [RING] };

    const fires = await fetchFires(
      [
        {
          geometry: POINT,
          properties: { IrwinID: 'ab', IncidentName: 'Ridge', IncidentSize: null },
        },
      ],
      [{ geometry, properties: { attr_IrwinID: '{AB}', poly_GISAcres: 12, poly_DateCurrent: 5 } }],
    );

    expect(fires).toMatchObject([
      { name: 'Ridge', position: [-120, 38], acres: 12, perimeter: { geometry, mappedAt: 5 } },
    ]);
  });

  test('a unique fire identifier becomes an incident number', async () => {
    const properties = { UniqueFireIdentifier: '2026-CASNF-001391' };

    const [fire] = await fetchFires([{ geometry: POINT, properties }], []);

    expect(fire?.number).toBe('CA-SNF-001391');
  });

  test('a ring that simplification collapsed is dropped from its perimeter', async () => {
    const geometry = { type: 'MultiPolygon', coordinates: [[RING], [RING.slice(0, 2)]] };

    const [fire] = await fetchFires([], [{ geometry, properties: {} }]);

    expect(fire?.perimeter?.geometry).toEqual({ type: 'Polygon', coordinates: [RING] });
  });

  test('every page is read', async () => {
    const upstream = await startProvider(({ url }) => {
      if (url.startsWith('/perimeters')) return { features: [] };
      const offset = new URLSearchParams(url).get('resultOffset');
      return {
        features: [{ geometry: POINT, properties: { IrwinID: offset } }],
        properties: { exceededTransferLimit: offset === '0' },
      };
    });

    expect(await upstream.fetchFires(BOUNDS)).toMatchObject([{ id: '0' }, { id: '1' }]);
  });

  test('an error body with status 200 is a failure', async () => {
    const upstream = await startProvider(() => ({ error: { code: 429, message: 'Quota' } }));

    await expect(upstream.fetchFires(BOUNDS)).rejects.toThrow('error code 429');
  });
});

describe('FIRMS', () => {
  const HEADER = 'latitude,longitude,frp,acq_date,acq_time\n';

  test('a time without leading zeros is read as UTC', async () => {
    const upstream = await startProvider(({ url }) =>
      url === '/firms/secret/VIIRS_NOAA20_NRT/-121,37,-119,39/2'
        ? `${HEADER}38.1,-120.2,4,2026-08-15,3\n`
        : HEADER,
    );

    expect(await upstream.fetchHeatDetections(BOUNDS)).toEqual([
      { position: [-120.2, 38.1], detectedAt: Date.UTC(2026, 7, 15, 0, 3) },
    ]);
  });

  test('a text message with status 200 is a failure', async () => {
    const upstream = await startProvider(() => 'Invalid MAP_KEY.');

    await expect(upstream.fetchHeatDetections(BOUNDS)).rejects.toThrow('no CSV header');
  });

  test('an error does not contain the key', async () => {
    const upstream = await startProvider((_request, reply) => reply.code(500).send());

    await expect(upstream.fetchHeatDetections(BOUNDS)).rejects.toThrow(
      /^[\d.:]+ returned status 500$/,
    );
  });
});

describe('NWS', () => {
  const WARNING = {
    id: 'warning',
    event: 'Red Flag Warning',
    status: 'Actual',
    messageType: 'Alert',
    effective: '2026-08-15T10:00:00-07:00',
    expires: '2026-08-15T12:00:00-07:00',
    ends: '2026-08-16T20:00:00-07:00',
    instruction: null,
  };

  async function fetchAlerts(...alerts: object[]) {
    const upstream = await startProvider(({ url }) => ({
      features:
        url === '/alerts?point=38,-120' ? alerts.map((properties) => ({ properties })) : null,
    }));
    return upstream.fetchWeatherAlerts([-120, 38]);
  }

  test('an alert lasts until its hazard ends, not until its message expires', async () => {
    expect(await fetchAlerts(WARNING)).toMatchObject([{ endsAt: Date.UTC(2026, 7, 17, 3) }]);
  });

  test('wrapped lines are joined', async () => {
    const [alert] = await fetchAlerts({
      ...WARNING,
      description: '* WIND...West\n  20 mph.\n\nDry.',
    });

    expect(alert?.description).toBe('* WIND...West 20 mph.\n\nDry.');
  });

  test.each([{ status: 'Test' }, { messageType: 'Cancel' }, { event: 'Gale Warning' }])(
    'an alert with %j is left out',
    async (fields) => {
      expect(await fetchAlerts({ ...WARNING, ...fields })).toEqual([]);
    },
  );
});
