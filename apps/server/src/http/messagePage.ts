import { APP_NAME } from '@wildland/core/api/appLinks';

/** A standalone page in the app's colors. `contentHtml` must hold no user text. */
export function renderMessagePage(contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${APP_NAME}</title>
<style>
  body { display: grid; place-content: center; gap: 24px; min-height: 100svh; margin: 0 24px; background: #1F4D3A; color: #FFFFFF; font: 18px/1.35 system-ui; text-align: center; }
  body > * { max-width: 320px; margin: 0; }
  a { padding: 18px; border-radius: 16px; background: #F5C518; color: #171A17; font-weight: 600; text-decoration: none; }
</style>
<body>${contentHtml}</body>
</html>`;
}
