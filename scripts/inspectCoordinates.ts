import { createInterface } from 'node:readline';
import { formatCoordinates } from '@wildland/core/coordinates/formatCoordinates';
import { parseCoordinates } from '@wildland/core/coordinates/parseCoordinates';

function inspectCoordinates(text: string): object {
  const result = parseCoordinates(text);
  if (!result.ok) return { error: result.error };
  const { position } = result.value;
  return {
    lat: position[1],
    lon: position[0],
    dd: formatCoordinates(position, 'dd'),
    ddm: formatCoordinates(position, 'ddm'),
    utm: formatCoordinates(position, 'utm'),
    usng: formatCoordinates(position, 'usng'),
  };
}

for await (const line of createInterface({ input: process.stdin })) {
  console.log(JSON.stringify(inspectCoordinates(line)));
}
