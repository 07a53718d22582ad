export { DocumentScreen as default } from '@/features/review/document-screen';
