export { DueScreen as default } from '@/features/cases/due-screen';
