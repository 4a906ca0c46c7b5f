export { EditTemplateScreen as default } from '@/features/gym/templates/TemplateEditorScreen';
