import { ORIGIN, serveBuild } from './web-server';

serveBuild().on('listening', () => console.log(ORIGIN));
