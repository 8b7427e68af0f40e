import { writeFileSync } from 'node:fs';
import { describeApi, OPENAPI_FILE } from './document.ts';

writeFileSync(OPENAPI_FILE, describeApi());
