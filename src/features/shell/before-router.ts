import { getRepository } from '@/lib/database/connection';
import { steerLaunch } from '@/lib/device/launch-address';
import { redirectLaunch } from './launch-car';

// The database opens on its own thread while the router loads. `startUp` gets the same attempt, and reports a failure.
getRepository().catch(() => {});
steerLaunch(redirectLaunch);
