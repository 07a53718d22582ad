export { CasesScreen as default } from '@/features/cases/cases-screen';
