export { MaskScreen as default } from '@/features/mask/mask-screen';
