import { runInNewContext } from 'node:vm';
import { buildPhoneLinkPageUrl } from '@wildland/core/api/appLinks';
import fastify from 'fastify';
import { expect, test } from 'vitest';
import { registerPhoneLinkRoutes } from './phoneLinkRoutes';

test("the page's script links to the path in its fragment in the phone app", async () => {
  const server = fastify();
  registerPhoneLinkRoutes({ server });
  const location = new URL(buildPhoneLinkPageUrl('/join?code=K7QM4XHP', 'https://map.invalid'));
  const page = await server.inject(location.pathname);
  const script = await server.inject(/<script src="(.+?)"/.exec(page.body)?.[1] ?? '');
  const link = { href: '' };

  runInNewContext(script.body, { location, document: { querySelector: () => link } });

  expect(link.href).toBe('wildlandfire://join?code=K7QM4XHP');
});
