export { CaseScreen as default } from '@/features/case-detail/case-screen';
