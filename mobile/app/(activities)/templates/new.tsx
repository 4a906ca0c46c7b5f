export { NewTemplateScreen as default } from '@/features/gym/templates/TemplateEditorScreen';
