import { randomUUID } from 'node:crypto';
import { splitIntoChunks, type Attachment } from '@wildland/core/attachments/attachment';
import type { PrintLayer } from '@wildland/core/print/printJob';
import { TILE_LAYERS } from '@wildland/core/tiles/tileLayers';
import { startUpload, storeChunk } from '@wildland/server/attachments/uploads';
import type { ServerContext } from '@wildland/server/context';
import { DEMO_INCIDENT_ID, DEMO_USERS, type DemoUser } from '../../demoIncident';
import { drawDemoPdfMap } from './demoPdfMap';
import { drawDemoPhoto } from './demoPhoto';

/** Each further level would quadruple the tiles that the first start has to render. */
const BASE_MAP_ZOOM = 14;

async function uploadAttachment(
  context: ServerContext,
  author: DemoUser,
  fields: Pick<Attachment, 'featureId' | 'fileName'>,
  bytes: Uint8Array,
): Promise<void> {
  const { userId } = await context.db
    .selectFrom('users')
    .select('userId')
    .where('email', '=', author.email)
    .executeTakeFirstOrThrow();
  const attachmentId = randomUUID();
  await startUpload(context, userId, {
    ...fields,
    id: attachmentId,
    incidentId: DEMO_INCIDENT_ID,
    authorId: userId,
    sizeBytes: bytes.length,
    createdAt: context.clock.getTimeMs(),
  });
  for (const [chunkIndex, chunk] of splitIntoChunks(bytes).entries()) {
    await storeChunk(context.db, userId, { attachmentId, chunkIndex, bytes: Buffer.from(chunk) });
  }
}

function buildBaseMapLayer({ tileUpstream }: ServerContext): PrintLayer {
  return {
    name: 'National Map',
    tileSet: { ...TILE_LAYERS['national-map'], maxZoom: BASE_MAP_ZOOM },
    opacity: 1,
    async readStoredTile(tile) {
      const result = await tileUpstream.fetchTile('national-map', tile);
      return result.ok ? result.value : null;
    },
  };
}

/** Adds two photos and a shared PDF map to a newly seeded demo incident. */
export async function seedDemoAttachments(context: ServerContext): Promise<void> {
  const rows = await context.db.selectFrom('features').select(['featureId', 'fields']).execute();
  const spotFire = rows.find(({ fields }) => fields?.name === 'Spot 2');
  if (!spotFire) throw new Error('No demo feature is named "Spot 2"');
  for (const seed of [1, 2]) {
    const fields = { featureId: spotFire.featureId, fileName: `Photo ${seed}.jpg` };
    await uploadAttachment(context, DEMO_USERS.crew, fields, await drawDemoPhoto(seed));
  }
  const pdf = await drawDemoPdfMap(buildBaseMapLayer(context));
  const pdfFields = { featureId: null, fileName: 'Briefing map.pdf' };
  await uploadAttachment(context, DEMO_USERS.division, pdfFields, pdf);
}
