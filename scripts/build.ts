import { execa } from 'execa';
import { buildFunctions } from './build-functions';
import { runExpo } from './expo';

await execa({ stdio: 'inherit' })`npm run build --workspace @baton/widget`;
await buildFunctions();
await runExpo(['export', '--platform', 'all'], { project: 'baton-mobile' });
