// Under `--import tsx`, Node 20 loads TypeScript on the main thread only.
import { register } from 'tsx/esm/api';

register();
