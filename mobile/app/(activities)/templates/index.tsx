export { TemplatesScreen as default } from '@/features/gym/templates/TemplatesScreen';
