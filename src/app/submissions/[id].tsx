export { SubmissionScreen as default } from '@/features/submissions/submission-screen';
