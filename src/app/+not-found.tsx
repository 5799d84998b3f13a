export { GoneScreen as default } from '@/components/notice-screens';
