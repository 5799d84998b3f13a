export { BackupScreen as default } from '@/features/transfer/backup-screen';
