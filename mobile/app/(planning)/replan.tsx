export { ReplanScreen as default } from '@/features/replan/ReplanScreen';
