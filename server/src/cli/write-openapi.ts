import { writeFileSync } from 'node:fs';

import { createOpenApiDocument } from '../http/openapi-document.ts';
import { OPENAPI_FILE_PATH } from '../lib/paths.ts';
import { routes } from '../routes.ts';

writeFileSync(OPENAPI_FILE_PATH, `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`);
