export { redirectLaunch as redirectSystemPath } from '@/features/shell/launch-car';
