export { ImportScreen as default } from '@/features/transfer/import-screen';
