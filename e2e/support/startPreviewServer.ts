import { buildPreview, servePreview } from './previewServer';

const [outputDirectory, port] = process.argv.slice(2);
if (!outputDirectory || !port) throw new Error('Usage: tsx e2e/support/startPreviewServer.ts OUTPUT_DIRECTORY PORT');

buildPreview(outputDirectory);
void servePreview(outputDirectory, Number(port)).then(({ url }) => console.log(`Serving the preview at ${url}`));
