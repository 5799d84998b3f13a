export { CurrencyScreen as default } from '@/features/settings/currency-screen';
